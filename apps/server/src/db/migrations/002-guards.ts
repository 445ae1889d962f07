/** Rules that hold whoever writes the SQL: the API, or an operator at the database console. */
export const guards = `
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME USING ERRCODE = 'insufficient_privilege';
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

-- A retired device is bound to no line, so it keeps the label that it had.
CREATE FUNCTION relabel_device() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE devices SET owner_label = NEW.owner_label, msisdn = NEW.msisdn
  WHERE company_id = NEW.company_id AND id = NEW.device_id;
  RETURN NULL;
END $$;
CREATE TRIGGER relabel_device AFTER UPDATE OF owner_label, msisdn ON lines
  FOR EACH ROW WHEN (NEW.device_id IS NOT NULL) EXECUTE FUNCTION relabel_device();

CREATE FUNCTION withdraw_access() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE sessions SET ended = true
  WHERE company_id = NEW.company_id AND user_id = NEW.id AND device_id IS NULL;
  UPDATE enrolment_codes SET voided = true
  WHERE company_id = NEW.company_id AND created_by = NEW.id AND used_at IS NULL;
  RETURN NULL;
END $$;
CREATE TRIGGER withdraw_access AFTER UPDATE OF disabled_at, role ON users
  FOR EACH ROW WHEN (NEW.disabled_at IS NOT NULL OR NEW.role <> OLD.role) EXECUTE FUNCTION withdraw_access();

-- Stands in for a foreign key, which would look the same device up once for each fix of a batch.
CREATE FUNCTION require_device() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    SELECT FROM (SELECT DISTINCT company_id, device_id FROM added) fix
    WHERE (SELECT true FROM devices WHERE company_id = fix.company_id AND id = fix.device_id) IS NULL
  ) THEN
    RAISE EXCEPTION 'A fix names no device of its company' USING ERRCODE = 'foreign_key_violation';
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER require_device AFTER INSERT ON location_fixes
  REFERENCING NEW TABLE AS added FOR EACH STATEMENT EXECUTE FUNCTION require_device();

CREATE FUNCTION current_company() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('fdm.company_id', true), '')::uuid;

-- Requests run as pg_database_owner: a built-in role that the database's owner may always take, and
-- that owns no table, so row-level security binds it even when the login is a superuser.
ALTER TABLE companies ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_company ON companies USING (id = (SELECT current_company()));
DO $$
DECLARE name text;
BEGIN
  FOREACH name IN ARRAY ARRAY['users', 'lines', 'devices', 'enrolment_codes', 'sessions', 'location_fixes',
    'app_inventories', 'commands', 'audit_events']
  LOOP
    EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', name);
    EXECUTE format('CREATE POLICY own_company ON %I USING (company_id = (SELECT current_company()))', name);
  END LOOP;
END $$;
-- With no policy, these show nothing even to a role that is granted them by mistake.
ALTER TABLE location_fixes_default ENABLE ROW LEVEL SECURITY;
ALTER TABLE throttles ENABLE ROW LEVEL SECURITY;
ALTER TABLE signing_key ENABLE ROW LEVEL SECURITY;

GRANT USAGE ON SCHEMA public TO pg_database_owner;
GRANT SELECT ON companies TO pg_database_owner;
GRANT SELECT, UPDATE (password_hash) ON users TO pg_database_owner;
GRANT SELECT, UPDATE (device_id) ON lines TO pg_database_owner;
GRANT SELECT, INSERT ON location_fixes, audit_events TO pg_database_owner;
GRANT SELECT, INSERT, UPDATE ON devices, enrolment_codes, sessions, app_inventories, commands
  TO pg_database_owner;
`;
