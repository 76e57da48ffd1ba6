/** The accounts that the dev app signs in to with one tap. All people are fictional. */
export const SAMPLE_ACCOUNTS = {
  athlete: {role: 'athlete', name: 'Jordan Pruitt', username: 'jordanp', age: 16, zip: '78701'},
  parent: {role: 'parent', name: 'Dana Kessler', username: 'danak', age: 41, zip: '78704'},
  trainer: {role: 'trainer', name: 'Maya Ellison', username: 'mayahoops', age: 29, zip: '78702'},
  coach: {role: 'coach', name: 'Marcus Bellweather', username: 'coachmarcus', age: 44, zip: '78745'},
  facility: {role: 'facility', name: 'Priya Ramaswell', username: 'eastside', age: 47, zip: '78702'},
  admin: {role: 'admin', name: 'Alex Thornbury', username: 'alex_admin', age: 35, zip: '78701'},
} as const;

export type SampleAccountKey = keyof typeof SAMPLE_ACCOUNTS;

export const buildSampleEmail = (username: string): string => `${username}@example.com`;
