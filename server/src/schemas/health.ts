import { z } from 'zod';

import { defineContract } from './contract.js';

export const healthContracts = {
  getHealth: defineContract({
    summary: 'Check that the database and the storage answer',
    method: 'get',
    path: '/health',
    auth: 'none',
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
  }),
};
