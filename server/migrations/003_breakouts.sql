-- Up Migration

-- One opening of rooms, until everyone is back in the main room.
create table breakout_rounds (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null references sessions on delete cascade,
  method text not null check (method in ('random', 'manual', 'repeat')),
  opened_at timestamptz not null,
  -- When the timer runs out and the closing countdown starts.
  timer_ends_at timestamptz,
  -- The end of the closing countdown, while one runs.
  closes_at timestamptz,
  closed_at timestamptz
);
create index on breakout_rounds (session_id);
create unique index on breakout_rounds (session_id) where closed_at is null;

-- Who is in a room now is seats.room_id.
create table breakout_rooms (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null references sessions on delete cascade,
  round_id uuid not null references breakout_rounds on delete cascade,
  name text not null,
  -- From 0, within the round.
  position int not null,
  state text not null default 'open' check (state in ('open', 'closing', 'closed')),
  -- The group, absentees included: as planned while the room is open, and as it ended afterwards.
  group_ids uuid[] not null,
  help_asked_at timestamptz,
  help_asked_by uuid references users,
  help_taken_by uuid references users,
  unique (round_id, position),
  -- Lets other tables insist on a room of their own session.
  unique (session_id, id)
);
