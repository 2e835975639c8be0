-- Up Migration

create table courses (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  term text not null,
  join_code text not null unique,
  owner_id uuid not null references users,
  archived boolean not null default false,
  ta_grading boolean not null default false,
  -- The links last used, offered again when scheduling.
  meeting_links jsonb,
  created_at timestamptz not null,
  client_id uuid,
  unique (owner_id, client_id)
);

create domain course_role as text check (value in ('instructor', 'ta', 'student'));

-- A removed member keeps their row, which bars the join code and preserves their records.
create table memberships (
  course_id uuid not null references courses,
  user_id uuid not null references users,
  role course_role not null,
  added_at timestamptz not null,
  removed_at timestamptz,
  primary key (course_id, user_id)
);
create index on memberships (user_id);

create table invitations (
  id uuid primary key default gen_random_uuid(),
  course_id uuid not null references courses,
  email text not null,
  role course_role not null,
  unique (email, course_id)
);
create index on invitations (course_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  course_id uuid not null references courses,
  starts_at timestamptz not null,
  duration_min int not null check (duration_min > 0),
  state text not null default 'scheduled' check (state in ('scheduled', 'live', 'ended')),
  went_live_at timestamptz,
  ended_at timestamptz,
  -- Null for a managed meeting.
  meeting_links jsonb,
  -- The class meets on the second Janus, or at the backup link.
  on_backup boolean not null default false,
  -- Makes the names that replace {room} in meeting links unguessable.
  room_name_key uuid not null default gen_random_uuid(),
  auto_admit boolean not null default false,
  mics_locked boolean not null default false,
  podium_user_id uuid references users,
  client_id uuid,
  unique (course_id, client_id),
  check ((went_live_at is null) = (state = 'scheduled')),
  check ((ended_at is not null) = (state = 'ended'))
);
create index on sessions (course_id, starts_at);
