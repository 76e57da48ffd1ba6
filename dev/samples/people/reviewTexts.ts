/** `{trainer}` stands for the trainer's first name, and `{specialty}` for what the session worked on. */
export const REVIEW_OPENINGS = {
  parent: [
    'Patient and precise.',
    '{trainer} had a plan from the first minute.',
    'Our daughter asks all week when the next session is.',
    'We have tried three trainers, and {trainer} is the one we kept.',
    'Always on time and always prepared.',
    '{trainer} is demanding in the kindest way.',
    'My son is shy, and {trainer} had him talking in ten minutes.',
    'Worth the drive across town.',
    'I watched the whole hour and learned something myself.',
    '{trainer} explains the why behind every drill.',
  ],
  athlete: [
    '{trainer} spotted what I was doing wrong straight away.',
    'Hardest hour of my week, and my favorite.',
    'I like that {trainer} shows me instead of just telling me.',
    'I was nervous at first, but it was really fun.',
    '{trainer} never makes you feel bad for messing up.',
    'No standing around, just reps.',
  ],
};

export const REVIEW_CLOSINGS = [
  'The work on {specialty} is already paying off.',
  'The take-home drills are short enough to get done.',
  'The team’s coach noticed the difference within a month.',
  'Real progress on {specialty} after four sessions.',
  'The gain in confidence is the best part.',
  'Already booked the next one.',
  'Clear feedback at the end on what to practice.',
  'Made the team this year.',
];

export const CRITICAL_REVIEW_TEXTS: Record<number, string[]> = {
  4: [
    'Good session on {specialty}. Weekend times go quickly, so book early.',
    'Very knowledgeable. It was a lot to take in for one hour.',
    'Great coaching, though the place was crowded that day.',
    'Solid drills and useful feedback. Parking took a while.',
  ],
  3: ['Useful drills, but we started ten minutes late.', 'Fine for the basics. I had hoped for more time on {specialty}.'],
};

export const REPLY_TEXTS: Record<number, string[]> = {
  5: ['Thank you! The practice between sessions is what makes the difference.', 'That made my day. See you next week.', 'Earned every bit of it. Keep going!'],
  4: ['Thanks for the honest note. I’ll keep it in mind for next time.'],
  3: ['That’s fair, and I’m sorry. I’ll add the time to our next session.'],
};
