"""Settings shared by the API and socket processes. gunicorn reads this file by default."""

accesslog = "-"
# Method, path, status and milliseconds. The default adds the query string and the client address.
access_log_format = "%(m)s %(U)s %(s)s %(M)sms"

# Two gunicorn processes on one machine would otherwise share a control socket.
control_socket_disable = True

# Longer than a reverse proxy keeps an idle upstream connection, so the proxy closes first.
keepalive = 75
