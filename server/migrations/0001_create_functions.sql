-- Triggers, so that cascades from a deleted account are covered too.
CREATE FUNCTION update_vote_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE items SET vote_count = vote_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.item_id, OLD.item_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER update_vote_count AFTER INSERT OR DELETE ON votes
FOR EACH ROW EXECUTE FUNCTION update_vote_count();
--> statement-breakpoint
CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE items SET comment_count = comment_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.item_id, OLD.item_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER update_comment_count AFTER INSERT OR DELETE ON comments
FOR EACH ROW EXECUTE FUNCTION update_comment_count();
--> statement-breakpoint
CREATE FUNCTION notify_item_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('item_changes', OLD.id::text);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER notify_item_change AFTER DELETE OR UPDATE OF version, expires_at, status ON items
FOR EACH ROW EXECUTE FUNCTION notify_item_change();
--> statement-breakpoint
CREATE FUNCTION notify_listing_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('item_changes', OLD.item_id::text);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER notify_listing_change AFTER DELETE OR UPDATE OF state ON listings
FOR EACH ROW EXECUTE FUNCTION notify_listing_change();
--> statement-breakpoint
-- Counts one failure. Reaching max_failures keeps the window open for at least the cooldown.
CREATE FUNCTION count_phrase_failure(
  counter_key text, attempted_at timestamptz, max_failures integer, window_sec integer, cooldown_sec integer
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM rate_limits WHERE key = counter_key AND window_ends_at <= attempted_at;
  INSERT INTO rate_limits AS counter (key, count, window_ends_at)
  VALUES (counter_key, 1, attempted_at + make_interval(secs => window_sec))
  ON CONFLICT (key) DO UPDATE SET
    count = counter.count + 1,
    window_ends_at = CASE
      WHEN counter.count + 1 < max_failures THEN counter.window_ends_at
      ELSE greatest(counter.window_ends_at, attempted_at + make_interval(secs => cooldown_sec))
    END;
END $$;
--> statement-breakpoint
-- Admits or refuses one use of a phrase, and counts it when it is a failure. Returns 0, or the
-- seconds until the cooldown ends.
--
-- A network's failures take its lock exclusively, so they are counted one at a time. Successes
-- share it: they never wait for each other, but they do queue behind earlier failures, so a
-- correct guess cannot overtake the wrong ones of the same burst.
CREATE FUNCTION admit_phrase_attempt(
  is_failure boolean, attempted_at timestamptz, cooldown_sec integer,
  device_key text, device_max_failures integer, device_window_sec integer,
  network_key text, network_max_failures integer, network_window_sec integer
) RETURNS integer LANGUAGE plpgsql AS $$
DECLARE
  cooldown_ends_at timestamptz;
BEGIN
  IF is_failure THEN
    PERFORM pg_advisory_xact_lock(hashtextextended(network_key, 0));
  ELSE
    PERFORM pg_advisory_xact_lock_shared(hashtextextended(network_key, 0));
  END IF;

  SELECT max(window_ends_at) INTO cooldown_ends_at FROM rate_limits
  WHERE key IN (device_key, network_key)
    AND count >= CASE key WHEN device_key THEN device_max_failures ELSE network_max_failures END;
  IF cooldown_ends_at > attempted_at THEN
    RETURN ceil(extract(epoch FROM cooldown_ends_at - attempted_at));
  END IF;

  IF is_failure THEN
    PERFORM count_phrase_failure(device_key, attempted_at, device_max_failures, device_window_sec, cooldown_sec);
    PERFORM count_phrase_failure(network_key, attempted_at, network_max_failures, network_window_sec, cooldown_sec);
  END IF;
  RETURN 0;
END $$;
--> statement-breakpoint
-- Whether an account may publish: it is active, and below its limit. Until the transaction ends,
-- the locks hold off a suspension, a deletion and the account's other publishes.
CREATE FUNCTION admit_publish(
  account_id uuid, counter_key text, published_at timestamptz, max_count integer
) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id = account_id AND suspended_at IS NULL FOR KEY SHARE;
  IF NOT FOUND THEN
    RETURN false;
  END IF;
  PERFORM pg_advisory_xact_lock(hashtextextended(counter_key, 0));
  RETURN NOT EXISTS (
    SELECT FROM rate_limits
    WHERE key = counter_key AND count >= max_count AND window_ends_at > published_at
  );
END $$;
--> statement-breakpoint
CREATE FUNCTION count_publish(counter_key text, published_at timestamptz) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO rate_limits AS counter (key, count, window_ends_at)
  VALUES (counter_key, 1, published_at + interval '1 hour')
  ON CONFLICT (key) DO UPDATE SET
    count = CASE WHEN counter.window_ends_at > published_at THEN counter.count + 1 ELSE 1 END,
    window_ends_at = CASE
      WHEN counter.window_ends_at > published_at THEN counter.window_ends_at
      ELSE excluded.window_ends_at
    END;
END $$;
--> statement-breakpoint
-- Items are short-lived and read often, so compression costs more time than its space is worth.
ALTER TABLE items ALTER COLUMN segments SET STORAGE EXTERNAL;
