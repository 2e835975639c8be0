-- Up Migration

-- One person's place in one session, however many devices they use.
create table seats (
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null references users,
  status text not null default 'waiting' check (status in ('waiting', 'admitted', 'denied')),
  knocked_at timestamptz not null,
  admitted_at timestamptz,
  -- Null is the main room.
  room_id uuid,
  -- A room that this member of staff watches and hears without being in it.
  looking_in_room_id uuid,
  hand_raised_at timestamptz,
  hand_raises int not null default 0,
  called_on_at timestamptz,
  -- What others may receive from this person. The conference layer enforces these.
  mic_on boolean not null default false,
  camera_on boolean not null default false,
  screen_on boolean not null default false,
  -- Null follows the session's mics_locked.
  mic_lock boolean,
  camera_locked boolean not null default false,
  primary key (session_id, user_id)
);
create index on seats (user_id);
create unique index seats_one_screen_per_room
  on seats (session_id, coalesce(room_id, session_id)) where screen_on;

-- Open sockets. Their server renews the lease; if it dies, any server closes them at heard_at.
create table connections (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null references users,
  heard_at timestamptz not null,
  lease_until timestamptz not null
);
create index on connections (session_id, user_id);

create table presence_events (
  id bigint generated always as identity primary key,
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null references users,
  kind text not null check (kind in ('join', 'leave', 'admit', 'deny')),
  -- Pairs a leave with its join.
  connection_id uuid,
  at timestamptz not null
);
create index on presence_events (session_id, user_id);

-- Who has been in which breakout room, and so may read its chat afterwards.
create table room_visits (
  room_id uuid not null,
  user_id uuid not null references users,
  primary key (room_id, user_id)
);
create index on room_visits (user_id);

create table chat_messages (
  id bigint generated always as identity primary key,
  session_id uuid not null references sessions on delete cascade,
  room_id uuid,
  user_id uuid not null references users,
  client_id uuid not null,
  body text not null,
  sent_at timestamptz not null,
  unique (session_id, user_id, client_id)
);
create index on chat_messages ((coalesce(room_id, session_id)), id);
