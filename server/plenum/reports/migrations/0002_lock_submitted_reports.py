from django.db import migrations

CREATE_TRIGGERS = """
CREATE FUNCTION reject_submitted_report_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation
        USING MESSAGE = 'Report ' || OLD.id || ' is submitted and cannot change';
END
$$;

CREATE TRIGGER lock_submitted_report BEFORE UPDATE OR DELETE ON reports_servicereport
    FOR EACH ROW WHEN (OLD.status = 'submitted')
    EXECUTE FUNCTION reject_submitted_report_change();

CREATE FUNCTION reject_submitted_attachment_change() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF EXISTS (
        SELECT FROM reports_servicereport
        WHERE id IN (OLD.parent_id, NEW.parent_id) AND status = 'submitted'
            AND 'report' IN (OLD.parent_type, NEW.parent_type)
    ) THEN
        RAISE integrity_constraint_violation
            USING MESSAGE = 'The report is submitted, so its attachments cannot change';
    END IF;
    RETURN COALESCE(NEW, OLD);
END
$$;

CREATE TRIGGER lock_submitted_attachment
    BEFORE INSERT OR UPDATE OR DELETE ON attachments_attachment
    FOR EACH ROW EXECUTE FUNCTION reject_submitted_attachment_change();
"""

DROP_TRIGGERS = (
    "DROP FUNCTION reject_submitted_report_change, reject_submitted_attachment_change CASCADE"
)


class Migration(migrations.Migration):
    dependencies = [("reports", "0001_initial"), ("attachments", "0001_initial")]

    operations = [migrations.RunSQL([CREATE_TRIGGERS], DROP_TRIGGERS)]
