/**
 * The commonest requests, each in one round trip. They decide nothing: where a call could have any
 * consequence, they leave it alone and the server takes it in a transaction.
 */
export const calls = `
CREATE FUNCTION session_is_live(company uuid, session uuid, moment timestamptz)
RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM sessions WHERE company_id = company AND id = session AND NOT ended AND expires_at > moment);
END $$;

-- Whom a refresh token speaks for, or null. A person's session then lasts until idle_limit; a phone's never ends.
CREATE FUNCTION resume_session(company uuid, hash bytea, moment timestamptz, idle_limit timestamptz)
RETURNS jsonb LANGUAGE plpgsql AS $$
DECLARE
  session sessions;
  holder_role text := 'device_user';
BEGIN
  SELECT * INTO session FROM sessions
  WHERE company_id = company AND token_hash = hash AND NOT ended AND (expires_at IS NULL OR expires_at > moment);
  IF NOT FOUND THEN
    RETURN NULL;
  ELSIF session.device_id IS NULL THEN
    UPDATE sessions SET expires_at = idle_limit WHERE company_id = company AND id = session.id;
    SELECT role INTO holder_role FROM users WHERE company_id = company AND id = session.user_id;
  END IF;
  RETURN jsonb_strip_nulls(jsonb_build_object('companyId', company, 'sessionId', session.id,
    'userId', session.user_id, 'deviceId', session.device_id, 'role', holder_role));
END $$;

-- False when the mere fact that the phone called means something.
CREATE FUNCTION is_routine(device devices) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT device.retired_at IS NULL AND NOT device.relock_due
    AND coalesce(device.erase_state, 'failed') IN ('failed', 'expired')
$$;

-- Takes a check-in that differs from the last only in time, battery and dropped fixes. Null for any other.
CREATE FUNCTION routine_check_in(
  company uuid, device uuid, moment timestamptz, facts jsonb, battery smallint, dropped integer
) RETURNS jsonb LANGUAGE plpgsql AS $$
DECLARE
  outcome jsonb;
BEGIN
  UPDATE devices d SET last_check_in_at = moment, battery_pct = coalesce(battery, battery_pct),
    dropped_fixes = coalesce(dropped, dropped_fixes)
  FROM (
    SELECT count(*) AS pending, min(review_at) AS review_at FROM commands
    WHERE company_id = company AND device_id = device AND review_at IS NOT NULL
  ) open
  WHERE d.company_id = company AND d.id = device AND is_routine(d)
    AND (open.review_at IS NULL OR open.review_at > moment) AND jsonb_populate_record(d, facts) = d
  RETURNING jsonb_build_object(
    'pendingCommands', open.pending,
    'platformRelease', (SELECT platform_release FROM companies WHERE id = company),
    'lost', d.lost_at IS NOT NULL,
    'locked', d.lock_command_id IS NOT NULL,
    'activationMode', d.activation_mode,
    'inventoryAt', extract(epoch FROM d.inventory_at) * 1000,
    'inventoryRequested', d.inventory_requested_at IS NOT NULL)
  INTO outcome;
  RETURN outcome;
END $$;

CREATE FUNCTION nothing_to_pull(company uuid, device uuid) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  RETURN EXISTS (SELECT FROM devices d WHERE company_id = company AND id = device AND is_routine(d))
    AND NOT EXISTS (
      SELECT FROM commands WHERE company_id = company AND device_id = device AND review_at IS NOT NULL);
END $$;

-- Returns whether the call was routine; null, with nothing stored, for a retired or unknown phone.
CREATE FUNCTION store_fixes(
  company uuid, device uuid, moment timestamptz, newest_at timestamptz, best_at timestamptz, best_id uuid,
  ids uuid[], times timestamptz[], lats float8[], lngs float8[], accuracies float8[], sources text[],
  mocks boolean[]
) RETURNS boolean LANGUAGE plpgsql AS $$
DECLARE
  routine boolean;
BEGIN
  UPDATE devices d SET
    last_fix_at = greatest(last_fix_at, newest_at),
    position_at = greatest(position_at, best_at),
    position_id = CASE WHEN best_at > coalesce(position_at, '-infinity') THEN best_id ELSE position_id END
  WHERE company_id = company AND id = device AND retired_at IS NULL
  RETURNING is_routine(d) INTO routine;
  IF FOUND THEN
    INSERT INTO location_fixes
      (company_id, device_id, received_at, id, taken_at, lat, lng, accuracy_m, source, mocked)
    SELECT company, device, moment, * FROM unnest(ids, times, lats, lngs, accuracies, sources, mocks)
    ON CONFLICT DO NOTHING;
  END IF;
  RETURN routine;
END $$;

-- The job queue belongs to the owner. This lets a request add a push in its own transaction.
CREATE FUNCTION queue_push(device uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, public, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    'send_push', json_build_object('companyId', current_company(), 'deviceId', device),
    job_key => 'push:' || device, max_attempts => 7);
END $$;
REVOKE EXECUTE ON FUNCTION queue_push FROM PUBLIC;
GRANT EXECUTE ON FUNCTION queue_push TO pg_database_owner;
`;
