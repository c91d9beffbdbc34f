import { defineResource } from '../resource';

/** @typedef {import('../schema').components['schemas']['ScheduleRead']} Schedule */

export const SCHEDULES = defineResource({
  name: 'schedules',
  path: '/schedules',
});
