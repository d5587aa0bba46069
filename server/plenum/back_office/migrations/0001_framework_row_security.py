from django.db import migrations

FRAMEWORK_TABLES = ["django_admin_log", "django_session"]


class Migration(migrations.Migration):
    dependencies = [
        ("admin", "0003_logentry_add_action_flag_choices"),
        ("sessions", "0001_initial"),
    ]

    operations = [
        migrations.RunSQL(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY", migrations.RunSQL.noop)
        for table in FRAMEWORK_TABLES
    ]
