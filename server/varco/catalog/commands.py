from flask.cli import AppGroup

cli = AppGroup("catalog", help="Manage the OpenStreetMap catalog.")
