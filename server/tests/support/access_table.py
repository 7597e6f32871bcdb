"""The status of each route for callers who do not own the records that it names.

A row is the route, its JSON body or query, and the statuses for a coworker, a manager out of scope
and another organisation's admin. "$name" stands for a record's id. For POST /sync, the status is
that of the write.
"""

from tests.support.clock import START_TIME

PUBLIC_ROUTES = {"GET /health", "POST /auth/login", "POST /auth/refresh", "POST /auth/logout"}

NEW_ID_FIELDS = {"id": "$new_id"}
USER = NEW_ID_FIELDS | {"displayName": "A", "login": "$new_id", "temporaryPassword": "$new_id"}
ABSENCE = NEW_ID_FIELDS | {"startDate": "2027-01-08", "endDate": "2027-01-08"}
TEMPLATE = {"name": "A", "type": "checklist", "status": "draft", "items": []}
BASE_REVISION = {"baseRevision": 1}
ASSIGNMENT_SETTINGS = {"assigneeIds": ["$own_id"], "dueAt": START_TIME}
ASSIGNMENT = NEW_ID_FIELDS | ASSIGNMENT_SETTINGS | {"templateId": "$own_template_id"}
REVIEW = NEW_ID_FIELDS | {"taskId": "$task_id", "taskRevision": 1, "decision": "accept"}
SHIFT = {"start": "2027-01-04T08:00:00Z", "end": "2027-01-04T09:00:00Z", "reason": "A"}
REQUEST = NEW_ID_FIELDS | {"title": "A"}
RESPONSE = {
    "parentTaskId": "$task_id",
    "submission": {"submissionNumber": 1, "submittedAt": START_TIME},
}


def build_push(record_type, record_id, **fields):
    write = {"writeId": "$new_id", "type": record_type, "recordId": record_id, "changes": []}
    return {"writes": [write | fields]}


ACCESS_ROWS = [
    ("GET /health", {}, (200, 200, 200)),
    ("POST /auth/login", {"login": "$new_id", "password": "$new_id"}, (401, 401, 401)),
    ("POST /auth/refresh", {"refreshToken": "$new_id"}, (401, 401, 401)),
    ("POST /auth/logout", {"refreshToken": "$new_id"}, (204, 204, 204)),
    ("POST /auth/password", {"currentPassword": "", "newPassword": "$new_id"}, (422, 422, 422)),
    ("GET /departments", {}, (403, 200, 200)),
    ("POST /departments", {"id": "$department_id", "name": "A"}, (403, 201, 409)),
    ("PATCH /departments/{department_id}", {"name": "A"}, (403, 403, 404)),
    ("DELETE /departments/{department_id}", {}, (403, 403, 404)),
    ("GET /users", {}, (403, 200, 200)),
    ("POST /users", USER | {"id": "$user_id"}, (403, 409, 409)),
    ("POST /users", USER | {"managerId": "$manager_id"}, (403, 404, 404)),
    ("POST /users", USER | {"departmentId": "$department_id"}, (403, 201, 404)),
    ("PUT /users/me/profile", {"email": None}, (403, 200, 200)),
    ("GET /users/{user_id}", {}, (403, 404, 404)),
    ("PATCH /users/{user_id}", {"managerId": "$own_id"}, (403, 404, 404)),
    ("PATCH /users/{own_id}", {"departmentId": "$department_id"}, (403, 403, 404)),
    ("PATCH /users/{own_id}", {"managerId": "$manager_id"}, (403, 403, 404)),
    ("POST /users/{user_id}/password-reset", {"temporaryPassword": "$new_id"}, (403, 404, 404)),
    ("GET /users/{user_id}/absences", {}, (403, 404, 404)),
    ("POST /users/{user_id}/absences", ABSENCE, (403, 404, 404)),
    ("DELETE /users/{user_id}/absences/{absence_id}", {}, (403, 404, 404)),
    ("GET /templates", {}, (403, 200, 200)),
    ("POST /templates", TEMPLATE | {"id": "$template_id"}, (403, 409, 409)),
    ("GET /templates/{template_id}", {}, (403, 200, 404)),
    ("PUT /templates/{template_id}", TEMPLATE | BASE_REVISION, (403, 403, 404)),
    ("DELETE /templates/{template_id}", {}, (403, 403, 404)),
    ("POST /templates/{template_id}/archive", {}, (403, 403, 404)),
    ("POST /templates/{template_id}/restore", {}, (403, 403, 404)),
    ("GET /tasks", {"assigneeId": "$user_id"}, (200, 200, 200)),
    ("POST /tasks", ASSIGNMENT | {"id": "$rule_id"}, (403, 409, 409)),
    ("POST /tasks", ASSIGNMENT | {"assigneeIds": ["$user_id"]}, (403, 404, 404)),
    ("POST /tasks", ASSIGNMENT | {"templateId": "$template_id"}, (403, 201, 404)),
    ("POST /tasks", ASSIGNMENT | {"departmentId": "$department_id"}, (403, 201, 404)),
    ("POST /tasks", ASSIGNMENT | {"subjectDepartmentId": "$department_id"}, (403, 201, 404)),
    ("GET /tasks/{task_id}", {}, (404, 404, 404)),
    ("PATCH /tasks/{task_id}", {"dueAt": START_TIME}, (403, 404, 404)),
    ("POST /tasks/cancel", {"taskIds": ["$task_id"], "reason": "A"}, (403, 404, 404)),
    ("GET /recurrence-rules", {}, (403, 200, 200)),
    ("PUT /recurrence-rules/{rule_id}", ASSIGNMENT_SETTINGS | {"freq": "daily"}, (403, 404, 404)),
    ("DELETE /recurrence-rules/{rule_id}", {}, (403, 404, 404)),
    ("POST /recurrence-rules/{rule_id}/pause", {}, (403, 404, 404)),
    ("POST /recurrence-rules/{rule_id}/resume", {}, (403, 404, 404)),
    ("GET /reviews/queue", {}, (403, 200, 200)),
    ("POST /reviews", REVIEW, (403, 404, 404)),
    ("POST /reviews/accept-clean", {"queueRevision": 999}, (403, 200, 200)),
    ("POST /photos", {"id": "$photo_id", "taskId": "$task_id"}, (404, 404, 404)),
    ("POST /photos", {"id": "$photo_id", "requestId": "$request_id"}, (404, 422, 404)),
    ("GET /photos/{photo_id}", {}, (404, 404, 404)),
    ("GET /shifts", {"userId": "$user_id"}, (200, 200, 200)),
    ("GET /shifts/hours", {}, (200, 200, 200)),
    ("POST /shifts", NEW_ID_FIELDS | SHIFT | {"userId": "$user_id"}, (403, 404, 404)),
    ("GET /shifts/{shift_id}", {}, (404, 404, 404)),
    ("PUT /shifts/{shift_id}", SHIFT | BASE_REVISION, (403, 404, 404)),
    ("POST /shifts/{shift_id}/void", {"reason": "A"}, (403, 404, 404)),
    ("GET /requests", {}, (200, 200, 200)),
    ("POST /requests", REQUEST | {"id": "$request_id"}, (409, 409, 409)),
    ("POST /requests", REQUEST | {"taskId": "$task_id"}, (404, 404, 404)),
    ("POST /requests", REQUEST | {"assigneeId": "$user_id"}, (403, 201, 404)),
    ("GET /requests/{request_id}", {}, (404, 200, 404)),
    ("PATCH /requests/{request_id}", {"status": "done"}, (404, 200, 404)),
    ("GET /efficiency", {"userId": "$user_id"}, (404, 404, 404)),
    ("GET /efficiency", {"departmentId": "$department_id"}, (200, 200, 404)),
    ("GET /reports/team-day", {}, (403, 200, 200)),
    ("GET /reports/templates/{template_id}", {}, (403, 200, 404)),
    ("GET /reports/templates", {}, (403, 200, 200)),
    ("GET /reports/templates/{template_id}/records", {}, (403, 200, 404)),
    ("GET /reports/templates/{template_id}/readings", {}, (403, 200, 404)),
    ("GET /reports/templates/{template_id}/people", {}, (403, 200, 404)),
    ("GET /sync", {}, (200, 200, 200)),
    ("POST /sync", build_push("task", "$task_id"), (404, 404, 404)),
    ("POST /sync", build_push("task", "$new_id", **RESPONSE), (404, 404, 404)),
    ("POST /sync", build_push("shift", "$shift_id"), (404, 404, 404)),
    ("POST /sync", build_push("techRequest", "$request_id"), (404, 200, 404)),
]
