from django.apps import AppConfig


class DataImportConfig(AppConfig):
    name = "plenum.data_import"
    verbose_name = "Spreadsheets"
