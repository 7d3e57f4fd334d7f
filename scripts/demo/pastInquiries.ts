// Invented orders and lost sales of the last six months, which fill the dashboard's chart and the reports.
import { seededRandom } from '../../tests/support/seededRandom';
import type { Inquiry, Room } from './Inquiry';

// prettier-ignore
const NAMES = [
  'Ramesh Bhat', 'Divya Krishnan', 'Abdul Rahim', 'Shalini Gupta', 'Prakash Jain', 'Nandini Murthy', 'George Mathew', 'Bhavana Patil',
  'Sanjay Chawla', 'Rekha Pillai', 'Mohan Kumar', 'Ayesha Siddiqui', 'Karthik Subramanian', 'Usha Kamath', 'Rohit Desai', 'Geeta Naidu',
  'Venkatesh Babu', 'Swati Mishra', 'Anil Thomas', 'Padma Srinivas', 'Nikhil Saxena', 'Revathi Acharya', 'Girish Nayak', 'Sunita Ghosh',
];
const LOCALITIES = ['Jayanagar', 'Whitefield', 'Hebbal', 'Rajajinagar', 'Electronic City', 'Vijayanagar', 'Marathahalli'];
const SOURCES = ['Passing by', 'Referral', 'Google Maps', 'Instagram'];

// prettier-ignore
const PROJECTS: [string, ...Room[]][] = [
  ['2 BHK flooring', ['Hall', 320, 'GV-1201'], ['Bedrooms', 380, 'MT-6003']],
  ['Duplex house', ['Hall', 540, 'GV-1604'], ['Bedrooms', 460, 'WD-2005'], ['Parking', 240, 'PK-4002']],
  ['Kitchen and bathrooms', ['Floors', 260, 'MT-3008'], ['Bathroom walls', 520, 'GV-6012'], ['Kitchen wall', 70, 'WL-1003']],
  ['Clinic', ['Reception', 410, 'TZ-6001'], ['Consulting rooms', 520, 'GV-1201']],
];

/** One decision a week, the latest today, so that every month has an order whatever the date. */
export function pastInquiries(): Inquiry[] {
  const random = seededRandom(3);
  return NAMES.map((name, week) => {
    const decided = -7 * week;
    const isLost = week % 5 === 3;
    return {
      name,
      with: week % 6 === 5 ? 'meera' : week % 2 ? 'rahul' : 'priya',
      cameIn: decided - 9,
      locality: random.pick(LOCALITIES),
      source: random.pick(SOURCES),
      project: random.pick(PROJECTS),
      history: [
        [decided - 8, 'will_visit'],
        [decided - 6, 'quote'],
        [decided - 3, random.pick(['interested', 'no_answer', 'needs_time'] as const)],
        isLost ? [decided, 'not_interested', 'Found a lower rate elsewhere.'] : [decided, 'ordered', 'Advance received.'],
        [decided, isLost ? 'reject' : 'accept'],
      ],
    };
  });
}
