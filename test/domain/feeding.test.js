import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at } from '../../dev/seed/builders.js';
import { dateOf } from '../../functions/domain/calendar.js';
import {
  isLongDay,
  markStop,
  pauseTimer,
  resumeTimer,
  settleRecord,
  startTimer,
  timerNow,
  workedMinutes,
  workedMs,
} from '../../functions/domain/feeding.js';
import {
  editedSpan,
  feedingFormSchema,
  feedingFormValues,
} from '../../functions/domain/feedingForm.js';
import { LIMITS } from '../../functions/domain/limits.js';

const on9th = (time) => at('2027-02-09', time);
const start = (now) => startTimer({ isContractFeeding: false }, now);
const stop = (record, now) => ({ ...record, ...markStop(record, now) });

function save(record, typed = {}, now = Infinity) {
  const values = { ...feedingFormValues(record), ...typed };
  feedingFormSchema.validateSync(values, { context: { record, now } });
  return settleRecord(record, editedSpan(record, values));
}

test('the spring clock change is not worked', () => {
  const record = stop(start(at('2027-03-28', '01:40')), at('2027-03-28', '03:25'));
  assert.equal(save(record).workedMinutes, 45);
  assert.throws(() => save(record, { endTime: '02:30' }), /skipped this time/);
});

test('editing the end leaves a start in the repeated autumn hour alone', () => {
  for (const [offset, minutes] of [
    ['+02:00', 220],
    ['+01:00', 160],
  ]) {
    const startAt = Date.parse(`2027-10-31T02:20:00${offset}`);
    const saved = save(stop(start(startAt), at('2027-10-31', '06:00')), { endTime: '05:00' });
    assert.deepEqual([saved.startAt, saved.workedMinutes], [startAt, minutes]);
  }
});

test('an end corrected within the repeated hour stays in its own half', () => {
  const record = stop(start(at('2027-10-31', '01:00')), Date.parse('2027-10-31T02:40:00+01:00'));
  assert.equal(save(record, { endTime: '02:30' }).workedMinutes, 150);
});

test('a timer across midnight belongs to its first day', () => {
  const saved = save(stop(start(on9th('22:45')), at('2027-02-10', '00:50')), { endTime: '00:20' });
  assert.deepEqual(
    [saved.workedMinutes, dateOf(saved.endAt), saved.date],
    [95, '2027-02-10', '2027-02-09'],
  );
});

test('stopping while paused closes the pause', () => {
  const resumed = resumeTimer(pauseTimer(start(on9th('05:00')), on9th('05:20')), on9th('05:50'));
  const stopped = stop(pauseTimer(resumed, on9th('06:00')), on9th('06:10'));
  assert.deepEqual([save(stopped).pausedSeconds, save(stopped).workedMinutes], [2400, 30]);
  assert.equal(save(stopped, { endTime: '06:30' }).workedMinutes, 50);
});

test('an earlier end clips the pauses', () => {
  const resumed = resumeTimer(pauseTimer(start(on9th('05:00')), on9th('05:25')), on9th('06:25'));
  const saved = save(stop(resumed, on9th('06:30')), { endTime: '05:30' });
  assert.deepEqual([saved.pausedSeconds, saved.workedMinutes], [300, 25]);
});

test('the end is after the start and not in the future', () => {
  const record = save(stop(start(on9th('06:10')), on9th('06:55')));
  assert.throws(() => save(record, { endTime: '06:05' }), /after the start/);
  assert.throws(() => save(record, { endTime: '07:01' }, on9th('07:00')), /future/);
  assert.equal(record.workedMinutes, 45);
});

test('841 minutes is over 14 hours, and 840 is not', () => {
  const record = stop(start(on9th('15:00')), at('2027-02-10', '05:01'));
  const asks = (typed) => isLongDay(save(record, typed).workedMinutes);
  assert.deepEqual(
    [asks(), asks({ endTime: '05:00' }), asks({ endDate: '2027-02-09', endTime: '16:10' })],
    [true, false, false],
  );
});

test('minutes round half up', () => {
  const minutesOf = (endAt) => workedMinutes({ startAt: 0, endAt, pauses: [] });
  assert.deepEqual([29_999, 30_000, 89_999, 90_000].map(minutesOf), [0, 1, 1, 2]);
});

test('a clock set back gives no negative time, and is remembered for the summary', () => {
  const paused = pauseTimer(start(on9th('06:00')), on9th('04:00'));
  assert.deepEqual(paused.pauses, [{ from: on9th('06:00'), to: null }]);
  assert.equal(workedMs({ ...paused, endAt: timerNow(paused, on9th('03:00')) }), 0);
  assert.equal(markStop(resumeTimer(paused, on9th('06:10')), on9th('07:00')).clockWentBack, true);
});

test('one pause past the limit is refused', () => {
  let record = start(0);
  for (let pause = 1; pause <= LIMITS.pausesPerRecord; pause++) {
    record = resumeTimer(pauseTimer(record, pause * 2000), pause * 2000 + 1000);
  }
  assert.throws(() => pauseTimer(record, 1e6), /at most 100 pauses/);
});

test('minutes equal a second-by-second count, over pauses, restarts and edits', () => {
  const stretch = fc.record({
    ms: fc.integer({ min: 1000, max: 3_600_000 }),
    restart: fc.boolean(),
  });
  const shift = fc.integer({ min: -3600, max: 3600 });
  const second = (instant) => Math.floor(instant / 1000);

  const holds = (stretches, startShift, endShift) => {
    let now = on9th('05:00') + 431;
    let record = start(now);
    const first = second(now) + startShift;
    const resting = new Set();
    stretches.forEach(({ ms, restart }, index) => {
      const isPause = index % 2 === 1;
      if (index > 0) record = (isPause ? pauseTimer : resumeTimer)(record, now);
      if (restart) record = JSON.parse(JSON.stringify(record));
      for (let tick = second(now); isPause && tick < second(now + ms); tick++) resting.add(tick);
      now += ms;
    });
    const last = second(now) + endShift;
    fc.pre(last > first);

    let worked = 0;
    for (let tick = first; tick < last; tick++) if (!resting.has(tick)) worked++;
    const saved = settleRecord(stop(record, now), { startAt: first * 1000, endAt: last * 1000 });
    assert.equal(saved.workedMinutes, Math.floor((worked + 30) / 60));
    assert.equal(saved.pausedSeconds, last - first - worked);
  };
  fc.assert(fc.property(fc.array(stretch, { minLength: 1, maxLength: 12 }), shift, shift, holds), {
    seed: 7,
    numRuns: 300,
  });
});
