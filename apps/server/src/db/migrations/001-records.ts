export const records = String.raw`
-- Folds case, accents and width, whatever locale the database was made with.
CREATE FUNCTION search_key(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(
    translate(lower(normalize(value, NFKD) COLLATE "und-x-icu"), U&'\2018\2019\03C2', U&'''''\03C3'),
    '[\u0300-\u036f]', '', 'g') COLLATE "C";

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name ~ '\S' AND length(name) <= 120),
  platform_release text NOT NULL DEFAULT '8.6' CHECK (platform_release ~ '^[0-9]{1,6}(\.[0-9]{1,6}){0,3}$'),
  erase_cap_per_hour integer NOT NULL DEFAULT 25 CHECK (erase_cap_per_hour > 0),
  retire_cap_per_hour integer NOT NULL DEFAULT 25 CHECK (retire_cap_per_hour > 0),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE users (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Unique across companies, since sign-in names no company.
  email text NOT NULL UNIQUE
    CHECK (email = lower(email COLLATE "C") AND email ~ '^[^\s@]+@[^\s@]+$' AND length(email) <= 254),
  display_name text NOT NULL CHECK (display_name ~ '\S' AND length(display_name) <= 120),
  role text NOT NULL CHECK (role IN ('device_user', 'fleet_manager')),
  password_hash text CHECK (password_hash LIKE '$argon2id$%'),
  disabled_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, id)
);

CREATE TABLE lines (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  msisdn text COLLATE "C" NOT NULL CONSTRAINT msisdn_is_e164 CHECK (msisdn ~ '^\+[1-9][0-9]{4,16}$'),
  owner_label text COLLATE "und-x-icu" NOT NULL CHECK (owner_label ~ '\S' AND length(owner_label) <= 120),
  label_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (search_key(owner_label)) STORED,
  device_id uuid,
  registered_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, msisdn)
);
CREATE INDEX lines_by_label ON lines (company_id, owner_label, id);

-- No index holds a column that check-ins or fixes write, and pages keep room, so those updates stay in place.
CREATE TABLE devices (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  line_id uuid NOT NULL,
  user_id uuid NOT NULL,
  enrolled_at timestamptz(3) NOT NULL DEFAULT now(),
  last_check_in_at timestamptz(3),
  -- The state as a letter, and whether it needs attention, unless it has gone silent: see devices/standing.ts.
  -- Stored, and early in the row, because the fleet's counts read them for every phone.
  standing text COLLATE "C" NOT NULL GENERATED ALWAYS AS (CASE
    WHEN held THEN 'h'
    WHEN retired_at IS NOT NULL THEN 'r'
    WHEN erase_state = 'done' THEN 'w'
    WHEN erase_state IN ('queued', 'delivered', 'executing') THEN 'e'
    WHEN lost_at IS NOT NULL THEN 'l'
    WHEN lock_command_id IS NOT NULL THEN 'k'
    WHEN last_check_in_at IS NULL THEN 'p'
    WHEN admin_active THEN 'a'
    ELSE 'n' END) STORED,
  -- Null for a phone that is past needing attention, silent or not.
  impaired boolean GENERATED ALWAYS AS (CASE
    WHEN (retired_at IS NULL OR held) AND erase_state IS DISTINCT FROM 'done' THEN (
      held OR NOT admin_active OR NOT location_granted OR NOT location_enabled OR NOT location_precise
      OR NOT screen_lock_set OR erase_scope = 'none' OR location_policy = 'while_in_use'
      OR erase_state IN ('failed', 'expired') OR last_check_in_at - coalesce(position_at, enrolled_at) >= '2 hours'
    ) IS TRUE END) STORED,
  last_fix_at timestamptz(3),
  position_at timestamptz(3),
  lost_at timestamptz(3),
  retired_at timestamptz(3),
  held boolean NOT NULL DEFAULT false CHECK (NOT held OR retired_at IS NOT NULL),
  admin_active boolean NOT NULL,
  location_granted boolean NOT NULL,
  location_enabled boolean,
  location_precise boolean,
  screen_lock_set boolean,
  lock_command_id uuid,
  erase_state text,
  erase_scope text NOT NULL CHECK (erase_scope IN ('device', 'work_profile', 'none')),
  location_policy text
    CHECK (location_policy IN ('enforced', 'granted', 'denied', 'while_in_use', 'approximate', 'switched_off')),
  msisdn text COLLATE "C" NOT NULL,
  owner_label text COLLATE "und-x-icu" NOT NULL,
  label_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (search_key(owner_label)) STORED,
  model text NOT NULL,
  os_version text NOT NULL,
  app_version text NOT NULL,
  release text,
  activation_mode text NOT NULL CHECK (activation_mode IN ('work_profile', 'fully_managed', 'admin')),
  company_owned boolean,
  battery_pct smallint CHECK (battery_pct BETWEEN 0 AND 100),
  battery_unrestricted boolean,
  policy_refusals text[] NOT NULL DEFAULT '{}',
  dropped_fixes integer NOT NULL DEFAULT 0 CHECK (dropped_fixes >= 0),
  push_token text,
  attempt_id uuid,
  position_id uuid,
  lost_by uuid,
  lost_message text,
  relock_due boolean NOT NULL DEFAULT false,
  unlocked_command_id uuid,
  pin_unlocked_at timestamptz(3),
  erase_command_id uuid,
  last_heard_at timestamptz(3),
  inventory_at timestamptz(3),
  inventory_requested_at timestamptz(3),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, line_id) REFERENCES lines,
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, lost_by) REFERENCES users,
  CHECK ((erase_state IS NULL) = (erase_command_id IS NULL)),
  CHECK ((position_at IS NULL) = (position_id IS NULL))
) WITH (fillfactor = 85);
CREATE UNIQUE INDEX one_device_per_line ON devices (company_id, line_id) WHERE retired_at IS NULL;
CREATE INDEX devices_by_label ON devices (company_id, owner_label, id);
CREATE INDEX devices_retired ON devices (company_id, retired_at) WHERE retired_at IS NOT NULL;
ALTER TABLE lines ADD FOREIGN KEY (company_id, device_id) REFERENCES devices;

CREATE TABLE enrolment_codes (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  line_id uuid NOT NULL,
  code text NOT NULL CHECK (code ~ '^[0-9]{6}$'),
  created_by uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL DEFAULT now() + interval '24 hours',
  used_at timestamptz(3),
  device_id uuid,
  voided boolean NOT NULL DEFAULT false,
  wrong_tries smallint NOT NULL DEFAULT 0,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, line_id) REFERENCES lines ON DELETE CASCADE,
  FOREIGN KEY (company_id, created_by) REFERENCES users,
  FOREIGN KEY (company_id, device_id) REFERENCES devices
);
CREATE INDEX codes_by_line ON enrolment_codes (company_id, line_id);

-- A row with a device is that phone's credential, which never expires.
CREATE TABLE sessions (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  device_id uuid,
  token_hash bytea NOT NULL,
  address_hash bytea,
  expires_at timestamptz(3),
  ended boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, token_hash),
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, device_id) REFERENCES devices,
  CHECK ((device_id IS NULL) = (expires_at IS NOT NULL))
);
CREATE INDEX sessions_by_user ON sessions (company_id, user_id) WHERE device_id IS NULL;

CREATE TABLE location_fixes (
  company_id uuid NOT NULL,
  device_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  taken_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL DEFAULT now(),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision NOT NULL CHECK (accuracy_m BETWEEN 0 AND 40000000),
  mocked boolean NOT NULL DEFAULT false,
  source text NOT NULL CHECK (source IN ('gps', 'network', 'fused')),
  PRIMARY KEY (company_id, device_id, taken_at, id)
) PARTITION BY RANGE (taken_at);
-- Takes any day that has no partition yet, so no insert fails for lack of one.
CREATE TABLE location_fixes_default PARTITION OF location_fixes DEFAULT;

CREATE TABLE app_inventories (
  company_id uuid NOT NULL,
  device_id uuid NOT NULL,
  taken_at timestamptz(3) NOT NULL,
  apps jsonb NOT NULL CHECK (jsonb_typeof(apps) = 'array'),
  PRIMARY KEY (company_id, device_id),
  FOREIGN KEY (company_id, device_id) REFERENCES devices
);

CREATE TABLE commands (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  device_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('locate', 'ring', 'lock', 'unlock', 'erase', 'message')),
  payload jsonb NOT NULL CHECK (jsonb_typeof(payload) = 'object' AND length(payload ->> 'message') <= 200),
  state text NOT NULL CHECK (state IN ('queued', 'delivered', 'executing', 'done', 'failed', 'expired')),
  issued_by uuid NOT NULL,
  issued_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- Time alone cannot change the command before this. Null once it is finished.
  review_at timestamptz(3) GENERATED ALWAYS AS (CASE
    WHEN state IN ('done', 'failed', 'expired') THEN NULL
    WHEN type = 'erase' AND state = 'executing' THEN updated_at
    ELSE expires_at END) STORED,
  error text,
  result jsonb,
  timeline jsonb NOT NULL CHECK (jsonb_typeof(timeline) = 'array'),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, device_id) REFERENCES devices,
  FOREIGN KEY (company_id, issued_by) REFERENCES users
);
CREATE INDEX commands_by_device ON commands (company_id, device_id, seq);
CREATE INDEX commands_open ON commands (company_id, device_id, review_at) WHERE review_at IS NOT NULL;
CREATE INDEX commands_to_review ON commands (company_id, review_at) WHERE review_at IS NOT NULL;
CREATE INDEX erases_by_time ON commands (company_id, issued_at) WHERE type = 'erase';
ALTER TABLE devices
  ADD FOREIGN KEY (company_id, lock_command_id) REFERENCES commands,
  ADD FOREIGN KEY (company_id, erase_command_id) REFERENCES commands;

CREATE TABLE audit_events (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  actor_id uuid,
  -- A row can never be corrected, so one that the API could not show must not get in.
  action text NOT NULL CHECK (action IN (
    'code.created', 'code.refused', 'device.enrolled', 'device.lost', 'device.found', 'device.retired',
    'device.purged', 'device.pin_unlocked', 'device.admin_changed', 'device.location_changed',
    'command.issued', 'command.done', 'command.failed', 'command.expired', 'command.reopened',
    'cap.reached', 'location.viewed', 'inventory.requested', 'user.added', 'user.changed', 'user.disabled',
    'user.enabled', 'user.password_changed', 'line.added', 'line.changed', 'company.changed')),
  target_id uuid NOT NULL,
  target_label text,
  device_id uuid,
  detail jsonb NOT NULL DEFAULT '{}' CHECK (jsonb_typeof(detail) = 'object'
    AND NOT detail @? 'strict $.* ? (@.type() == "object" || @.type() == "array")'),
  at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, device_id) REFERENCES devices
);
CREATE INDEX audit_by_time ON audit_events (company_id, at, seq);
CREATE INDEX audit_by_device ON audit_events (company_id, device_id, at, seq) WHERE device_id IS NOT NULL;

CREATE TABLE throttles (
  key bytea PRIMARY KEY,
  failures integer NOT NULL,
  ends_at timestamptz(3) NOT NULL
);

CREATE TABLE signing_key (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  secret bytea NOT NULL CHECK (length(secret) >= 32)
);
`;
