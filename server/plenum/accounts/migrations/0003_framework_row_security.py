from django.db import migrations

FRAMEWORK_TABLES = [
    "auth_group",
    "auth_group_permissions",
    "auth_permission",
    "authtoken_token",
    "django_content_type",
    "django_migrations",
]


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_initial"),
        ("auth", "0012_alter_user_first_name_max_length"),
        ("authtoken", "0002_auto_20160226_1747"),
    ]

    operations = [
        migrations.RunSQL(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY", migrations.RunSQL.noop)
        for table in FRAMEWORK_TABLES
    ]
