export const SELECTABLE_ROLES = ['athlete', 'parent', 'trainer', 'coach', 'facility'] as const;
export const ROLES = [...SELECTABLE_ROLES, 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  athlete: 'Athlete',
  parent: 'Parent',
  trainer: 'Trainer',
  coach: 'Coach',
  facility: 'Facility',
  admin: 'Admin',
};

export const ACCOUNT_STATUSES = ['onboarding', 'waitlisted', 'awaiting_consent', 'active'] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];
