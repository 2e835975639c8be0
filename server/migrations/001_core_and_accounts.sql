-- Up Migration

create table deadlines (
  kind text not null,
  subject_id uuid not null,
  due_at timestamptz not null,
  primary key (kind, subject_id)
);
create index on deadlines (due_at);

-- Socket.IO's Postgres adapter passes large messages between servers through this table.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);

-- A guest is a user of its own whose address is only a claim, so only verified ones are unique.
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  display_name text not null,
  named boolean not null,
  verified boolean not null,
  created_at timestamptz not null
);
create unique index on users (email) where verified;

create table tokens (
  hash text primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);

create table sign_in_codes (
  id uuid primary key,
  email text not null,
  -- Null past the address's daily allowance.
  short_hash text,
  long_hash text not null,
  tries_left int not null,
  created_at timestamptz not null
);
create index on sign_in_codes (email);
