export const TASK_LABELS = {
  hoof_trimming: 'Hoof trimming',
  feeding: 'Feeding',
  contract_feeding: 'Contract feeding',
  milking: 'Milking',
  other: 'Other',
};

export const LEAVE_LABELS = { holiday: 'Holiday', unpaid: 'Unpaid', special: 'Special' };
export const ROLE_LABELS = { worker: 'Worker', planner: 'Planner' };
export const CLAW_LABELS = {
  LF: 'left front',
  RF: 'right front',
  LH: 'left hind',
  RH: 'right hind',
};

export const FINDING_LABELS = {
  none: 'None',
  digital_dermatitis: 'Digital dermatitis',
  sole_ulcer: 'Sole ulcer',
  white_line_disease: 'White-line disease',
  interdigital_hyperplasia: 'Interdigital hyperplasia',
  heel_erosion: 'Heel erosion',
};

export const STATUS_BADGES = {
  planned: { label: 'planned', tone: 'planned' },
  in_progress: { label: 'in progress', tone: 'active' },
  done: { label: 'done', tone: 'good' },
  cancelled: { label: 'cancelled', tone: 'neutral' },
  pending: { label: 'pending', tone: 'waiting' },
  approved: { label: 'approved', tone: 'good' },
  rejected: { label: 'rejected', tone: 'error' },
  withdrawn: { label: 'withdrawn', tone: 'neutral' },
  open: { label: 'open', tone: 'active' },
  running: { label: 'running', tone: 'active' },
  paused: { label: 'paused', tone: 'waiting' },
};

export const LATE_BADGE = { label: 'Arrived after lock', tone: 'waiting' };

export const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export const optionsFrom = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));
