import type { DemoUser } from '../demoTypes.ts';

export const DEMO_USERS: DemoUser[] = [
  { email: 'premium@example.com', messengerPhone: '15550001001', plan: 'premium' },
  { email: 'free@example.com', messengerPhone: '15550001002', plan: 'free' },
];
