-- Up Migration

alter table sessions
  -- The class meets on the second Janus, or at the backup link.
  add on_backup boolean not null default false,
  -- Makes the names that replace {room} in meeting links unguessable.
  add room_name_key uuid not null default gen_random_uuid();

alter table seats
  -- This person fell back alone, to whichever of main and backup the class is not using.
  add apart boolean not null default false,
  -- The one device, and its one socket, that carry this person's media.
  add media_device_id uuid,
  add media_socket_id text;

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
