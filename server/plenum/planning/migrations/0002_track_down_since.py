from django.db import migrations

# Reports, edits and imports all write the status, so a trigger observes its changes.
CREATE_TRIGGERS = """
CREATE FUNCTION record_down_since() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO planning_latestfindings (equipment_id, down_since, failed_items, flagged_readings)
    VALUES (NEW.id, CASE WHEN NEW.status = 'down' THEN clock_timestamp() END, '[]', '[]')
    ON CONFLICT (equipment_id) DO UPDATE SET down_since = EXCLUDED.down_since;
    RETURN NULL;
END
$$;

CREATE TRIGGER record_down_since_on_insert AFTER INSERT ON equipment_equipment
    FOR EACH ROW WHEN (NEW.status = 'down')
    EXECUTE FUNCTION record_down_since();

CREATE TRIGGER record_down_since_on_update AFTER UPDATE OF status ON equipment_equipment
    FOR EACH ROW WHEN ((OLD.status = 'down') <> (NEW.status = 'down'))
    EXECUTE FUNCTION record_down_since();

INSERT INTO planning_latestfindings (equipment_id, down_since, failed_items, flagged_readings)
SELECT id, now(), '[]', '[]' FROM equipment_equipment WHERE status = 'down'
ON CONFLICT DO NOTHING;
"""

DROP_TRIGGERS = "DROP FUNCTION record_down_since CASCADE"


class Migration(migrations.Migration):
    dependencies = [("planning", "0001_initial")]

    operations = [migrations.RunSQL([CREATE_TRIGGERS], DROP_TRIGGERS)]
