const { randomUUID } = require('node:crypto');

function generateLogin(name) {
  return `${name.split(' ')[0].toLowerCase()}.${randomUUID().slice(0, 8)}`;
}

function buildItem(text, fields) {
  return { id: randomUUID(), kind: 'yesno', text, points: 5, required: true, ...fields };
}

/** Sets up test data through the API, as one user. */
class ApiUser {
  /** Returns the admin of a new, empty organisation. */
  static async createOrganisation(server) {
    const adminLogin = generateLogin('admin');
    const temporaryPassword = randomUUID();
    await server.post('/test/organisations', {
      name: 'Test Company',
      timeZone: 'UTC',
      adminName: 'Ada Admin',
      adminLogin,
      temporaryPassword,
    });
    return ApiUser.activateAccount(server, adminLogin, temporaryPassword);
  }

  static async signIn(server, credentials) {
    const { user, refreshToken } = await server.post('/auth/login', credentials);
    return Object.assign(new ApiUser(), user, credentials, { server, refreshToken });
  }

  static async activateAccount(server, login, temporaryPassword) {
    const apiUser = await ApiUser.signIn(server, { login, password: temporaryPassword });
    apiUser.password = randomUUID();
    await apiUser.sendRequest('POST', '/auth/password', {
      currentPassword: temporaryPassword,
      newPassword: apiUser.password,
    });
    return apiUser;
  }

  /** Refreshes first, because tests move the server's clock past the access token's lifetime. */
  async sendRequest(method, url, body) {
    const { accessToken } = await this.server.post('/auth/refresh', {
      refreshToken: this.refreshToken,
    });
    return this.server.sendRequest(method, url, body, accessToken);
  }

  createRecord(url, body) {
    return this.sendRequest('POST', url, { id: randomUUID(), ...body });
  }

  async createUser(displayName, fields) {
    const credentials = { login: generateLogin(displayName), temporaryPassword: randomUUID() };
    await this.createRecord('/users', { displayName, ...credentials, ...fields });
    return ApiUser.activateAccount(this.server, credentials.login, credentials.temporaryPassword);
  }

  createTemplate(fields) {
    const items = ['Floor is dry', 'Bins are empty', 'Lights work', 'Exits are clear'].map(text =>
      buildItem(text),
    );
    return this.createRecord('/templates', {
      name: 'Opening',
      type: 'checklist',
      status: 'published',
      items,
      ...fields,
    });
  }

  /** Publishes a template with `templateFields`, assigns it, and returns the task with its items. */
  async assignTask(assignee, templateFields, assignmentFields) {
    const template = await this.createTemplate(templateFields);
    const { serverTime } = await this.sendRequest('GET', '/sync');
    const dueAt = `${serverTime.slice(0, 10)}T17:00:00Z`;
    const { items } = await this.createRecord('/tasks', {
      templateId: template.id,
      assigneeIds: [assignee.id],
      dueAt,
      ...assignmentFields,
    });
    return { ...items[0], items: template.items };
  }

  readTask(task) {
    return this.sendRequest('GET', `/tasks/${task.id}`);
  }

  /** Answers the items in order. A string is a value, and an object holds other answer fields. */
  async submitTask(task, answers = task.items.map(() => 'yes')) {
    const { serverTime } = await this.sendRequest('GET', '/sync');
    const changes = answers.map((answer, index) => ({
      itemId: task.items[index].id,
      changedAt: serverTime,
      ...(typeof answer === 'string' ? { value: answer } : answer),
    }));
    const submission = { submissionNumber: 1, submittedAt: serverTime };
    const write = { writeId: randomUUID(), type: 'task', recordId: task.id, changes, submission };
    return (await this.sendRequest('POST', '/sync', { writes: [write] })).results[0].record;
  }

  async reviewTask(task, decision, comment = 'Check again') {
    const { revision } = await this.readTask(task);
    return this.createRecord('/reviews', {
      taskId: task.id,
      taskRevision: revision,
      decision,
      comment,
    });
  }
}

module.exports = { ApiUser, buildItem, generateLogin };
