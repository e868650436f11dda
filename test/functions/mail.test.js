import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../../dev/project.js';
import { smtpMailer } from '../../functions/services/mail.js';

const MAIL = { to: 'worker@example.org', subject: 'Your code', text: 'It is 048213' };

async function startServer(context, options) {
  const seen = { passwords: [], mails: [] };
  const smtp = new SMTPServer({
    onAuth({ username, password }, _, done) {
      seen.passwords.push(password);
      done(password === 'p@ss' ? null : new Error('Wrong password'), { user: username });
    },
    async onData(stream, { envelope, secure }, done) {
      seen.mails.push({
        to: envelope.rcptTo.map(({ address }) => address),
        secure,
        body: await text(stream),
      });
      done();
    },
    ...options,
  });
  await once(smtp.listen(0, LOOPBACK), 'listening');
  context.after(() => smtp.close());

  // The test server's certificate is self-signed.
  const address = `${LOOPBACK}:${smtp.server.address().port}?tls.rejectUnauthorized=false`;
  const send = (password) =>
    smtpMailer({ url: `smtp://office:${password}@${address}`, from: 'office@example.org' })(MAIL);
  return { ...seen, send };
}

test('mail reaches the SMTP server, signed in and encrypted', async (context) => {
  const { send, mails } = await startServer(context);
  await send('p%40ss');
  assert.deepEqual([mails[0].to, mails[0].secure], [[MAIL.to], true]);
  assert.match(mails[0].body, /From: office@example.org[\s\S]*It is 048213/);
  await assert.rejects(send('wrong'), { code: 'EAUTH' });
});

test('neither password nor code goes to a server without TLS', async (context) => {
  const { send, mails, passwords } = await startServer(context, {
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
  });
  await assert.rejects(send('p%40ss'), { code: 'ETLS' });
  assert.deepEqual([mails, passwords], [[], []]);
});
