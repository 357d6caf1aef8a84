from tests.access.scenario import AccessCase, register_case


@register_case("GET /dashboard")
def build_dashboard_read(scenario):
    return AccessCase(
        party=scenario.admin, path="/dashboard", private_values=[scenario.property.id]
    )


@register_case("GET /tasks")
def build_task_list(scenario):
    return AccessCase(party=scenario.admin, path="/tasks", private_values=[scenario.property.id])
