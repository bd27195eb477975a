import type { DemoDocument } from '../demoTypes.ts';

export const DOCUMENTS: Record<'lease' | 'ticket' | 'trainingPlan' | 'warranty', DemoDocument> = {
  lease: {
    title: 'Rental agreement',
    subtitle: 'Rua das Gaivotas 18, second floor, Lisboa',
    color: '#b4294f',
    pages: [
      {
        '1. Parties': 'This agreement is between Henrique Matos, the landlord, and Alex Moreira, the tenant.',
        '2. The home':
          'A furnished flat with two bedrooms, a kitchen, a bathroom and a balcony, with one storage room in the basement.',
        '3. Term':
          'The tenancy lasts twelve months and renews for another twelve unless either party gives sixty days of written notice.',
        '4. Rent and deposit':
          'The rent is due on the first working day of each month. The deposit equals two months of rent and is returned within thirty days of moving out.',
        '5. Repairs':
          'The landlord maintains the boiler, the plumbing and the wiring, and answers an urgent request within two days.',
      },
      {
        '6. Alterations':
          'The tenant may hang pictures and shelves. Painting a room needs the written consent of the landlord.',
        '7. Pets': 'One cat or one small dog is welcome.',
        '8. Quiet hours': 'The building is quiet between eleven at night and seven in the morning.',
      },
    ],
  },
  ticket: {
    title: 'Train tickets to Porto',
    subtitle: 'Coast Rail, booking reference KQ7M2X',
    color: '#0b6e7c',
    pages: [
      {
        Outward: 'Friday. Leaves Lisboa at 09:39 and arrives in Porto at 12:43. Carriage 4, window seats 61 and 63.',
        Return: 'Sunday. Leaves Porto at 17:32 and arrives in Lisboa at 20:30. Carriage 2, seats 15 and 16.',
        'On the day':
          'Show this ticket on your phone, with a photo ID. Doors close two minutes before departure. Bicycles travel free in carriage 1.',
        Changes: 'You can change your journey at no charge until fifteen minutes before the train leaves.',
      },
    ],
  },
  trainingPlan: {
    title: 'Half marathon plan',
    subtitle: 'Riverside Running Club, twelve weeks',
    color: '#2458c5',
    pages: [
      {
        'Weeks 1 to 4': 'Three easy runs a week, slow enough to talk. The Sunday run grows from six to ten kilometres.',
        'Weeks 5 to 8': 'Add hill repeats on Wednesdays. The Sunday run grows to fifteen kilometres.',
        'Weeks 9 to 11':
          'One run a week at race pace. Practise drinking on the move, and wear the shoes that you will race in.',
        'Race week': 'Two short jogs and plenty of sleep. Start slower than you want to.',
      },
    ],
  },
  warranty: {
    title: 'Dishwasher warranty',
    subtitle: 'Model QuietWash 45, serial number 7731-0925',
    color: '#0a7350',
    pages: [
      {
        'What is covered': 'Parts and labour for three years from delivery, and the pump for ten.',
        'Before you call':
          'Error E4 means that the filter is blocked. Twist it out, rinse it and restart the programme.',
        'Making a claim': 'Have the serial number ready. An engineer visits within five working days.',
      },
    ],
  },
};
