create table suspension_fingerprints (
  fingerprint text primary key,
  expires_at timestamptz not null
);
