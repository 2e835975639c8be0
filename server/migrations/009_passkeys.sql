-- Up Migration

create table passkeys (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  credential_id text not null unique,
  public_key bytea not null,
  counter bigint not null,
  created_at timestamptz not null,
  last_used_at timestamptz
);
create index on passkeys (user_id);

create table passkey_challenges (
  challenge text primary key,
  -- Who is adding a passkey. Null for a sign-in.
  user_id uuid references users on delete cascade,
  expires_at timestamptz not null
);
