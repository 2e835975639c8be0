-- Up Migration

create table media_tickets (
  hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  token_hash text not null references tokens on delete cascade,
  device_id uuid not null,
  expires_at timestamptz not null
);

-- Speech as Janus measured it, per person and room. A linked meeting has no rows.
create table talk_time (
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null references users,
  -- Null is the main room.
  room_id uuid,
  talk_ms int not null,
  last_spoke_at timestamptz not null
);
create unique index on talk_time (session_id, user_id, coalesce(room_id, session_id));
