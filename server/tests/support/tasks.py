def get_tasks(client, kind_prefix=""):
    """Return the caller's tasks whose kind starts with `kind_prefix`, in order."""
    tasks = client.get("/tasks?limit=100").json["items"]
    return [task for task in tasks if task["kind"].startswith(kind_prefix)]


def get_task_kinds(client, kind_prefix=""):
    return [task["kind"] for task in get_tasks(client, kind_prefix)]
