export const SEED = Number(process.env.SEED?.trim() || 1);

if (!Number.isInteger(SEED)) throw new Error('SEED must be a whole number.');
