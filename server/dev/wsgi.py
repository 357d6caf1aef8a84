"""Dev entry of the API: the production application, with stand-ins and the /dev routes."""

from flask_cors import CORS

from dev import routes, stand_ins
from dev.settings import load_dev_config
from fanlight.app import create_app

# The browser preview is served from another port, on loopback or on the local network.
PREVIEW_ORIGINS = (
    r"http://(localhost|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})(:\d+)?$"
)

app = create_app(load_dev_config(), stand_ins.adapters)
app.register_blueprint(routes.blueprint)
CORS(app, origins=PREVIEW_ORIGINS, expose_headers=["Content-Disposition"], max_age=3600)
