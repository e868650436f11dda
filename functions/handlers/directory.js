import { randomUUID } from 'node:crypto';
import { boolean, object } from 'yup';
import { farmSchema, personSchema } from '../domain/directory.js';
import { FARMS, USERS } from '../domain/documents.js';
import { idField } from '../domain/fields.js';
import { activePlanners, userByEmail } from '../domain/queries.js';
import { Refusal } from '../domain/refusal.js';

const activeSchema = object({ id: idField(), active: boolean().required() });

// Firebase Auth makes its own account, with this id as uid, at the first sign-in.
export const createUser = {
  schema: personSchema,
  run: (person, { store, now }) =>
    store.transact(async ({ list, put }) => {
      const [holder] = await list(userByEmail(person));
      if (holder) {
        const message = holder.active
          ? 'This address already has an account'
          : 'This address has a deactivated account. Reactivate it instead.';
        throw new Refusal(message, { field: 'email' });
      }
      const id = randomUUID();
      put(USERS, { ...person, id, authId: id, active: true, createdAt: now });
      return { id };
    }),
};

export const setUserActive = {
  schema: activeSchema,
  run: ({ id, active }, { store }) =>
    store.transact(async ({ read, list, update }) => {
      const user = await read(USERS, id);
      if (!user) throw new Refusal('This person has no account');
      if (!active && user.role === 'planner') {
        const planners = await list(activePlanners());
        if (planners.every((planner) => planner.id === id)) {
          throw new Refusal('The last active planner cannot be deactivated');
        }
      }
      update(USERS, id, { active });
    }),
};

export const saveFarm = {
  schema: farmSchema.shape({ id: idField() }),
  run: (farm, { store }) =>
    store.transact(async ({ read, put }) => {
      put(FARMS, { active: true, ...(await read(FARMS, farm.id)), ...farm });
    }),
};

export const setFarmActive = {
  schema: activeSchema,
  run: ({ id, active }, { store }) =>
    store.transact(async ({ read, update }) => {
      if (!(await read(FARMS, id))) throw new Refusal('This farm does not exist');
      update(FARMS, id, { active });
    }),
};
