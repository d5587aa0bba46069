from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations

# Roles are cluster-wide, so another database may have created them already.
CREATE_ROLES = """
DO $$
DECLARE
    role_name text;
BEGIN
    FOREACH role_name IN ARRAY ARRAY[
        'app_anonymous', 'app_visitor', 'app_customer', 'app_coordinator',
        'app_service_engineer', 'app_sales_engineer'
    ] LOOP
        IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = role_name) THEN
            EXECUTE 'CREATE ROLE ' || quote_ident(role_name) || ' NOLOGIN';
        END IF;
        EXECUTE 'GRANT ' || quote_ident(role_name) || ' TO CURRENT_USER';
    END LOOP;
END
$$
"""


class Migration(migrations.Migration):
    operations = [migrations.RunSQL([CREATE_ROLES], migrations.RunSQL.noop), TrigramExtension()]
