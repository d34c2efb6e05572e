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
