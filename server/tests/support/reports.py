def read_report(user, template, **params):
    return user.get_json(f"/reports/templates/{template['id']}", **params)


def list_records(user, template, **params):
    return user.get_items(f"/reports/templates/{template['id']}/records", limit=250, **params)
