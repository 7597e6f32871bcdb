/** The Task fill screen of a Phone. */
class TaskForm {
  constructor(phone) {
    this.phone = phone;
  }

  static async open(phone, taskName = 'Opening') {
    await phone.pressButtons(new RegExp(`^${taskName}`));
    return new TaskForm(phone);
  }

  getItem(text) {
    return this.phone.getByRole('group', new RegExp(`^\\d+[a-z]?\\. ${text}$`));
  }

  async findItem(text) {
    await this.phone.scrollTo(this.getItem(text));
    return this.getItem(text);
  }

  async selectAnswers(answersByItemText) {
    for (const [text, name] of Object.entries(answersByItemText)) {
      await (await this.findItem(text)).getByRole('radio', { name, exact: true }).click();
    }
  }

  /** Answers the four items of ApiUser's default template. */
  answerDefaultItems(lastAnswer = 'Yes') {
    return this.selectAnswers({
      'Floor is dry': 'Yes',
      'Bins are empty': 'Yes',
      'Lights work': 'Yes',
      'Exits are clear': lastAnswer,
    });
  }

  async typeAnswer(text, value) {
    await (await this.findItem(text)).getByRole('textbox').first().fill(value);
  }

  async pressItemButton(text, name) {
    await (await this.findItem(text)).getByRole('button', { name, exact: true }).click();
  }

  async addPhotos(text, photoCount) {
    await this.pressItemButton(text, /^(Photo|Add a photo)$/);
    await this.phone.choosePhotos(photoCount);
    await this.getItem(text)
      .getByRole('button', { name: new RegExp(`^Photo ${photoCount}\\b`) })
      .waitFor();
  }

  async drawSignature(text) {
    const { mouse } = this.phone.page;
    const pad = (await this.findItem(text)).getByRole('img');
    await pad.hover();
    const { x, y } = await pad.boundingBox();
    await mouse.move(x + 30, y + 60);
    await mouse.down();
    for (let step = 1; step < 40; step += 1) {
      await mouse.move(x + 30 + step * 5 + 14 * Math.sin(step), y + 55 + 26 * Math.cos(step * 0.9));
    }
    await mouse.up();
  }

  submit() {
    return this.phone.pressButtons('Submit');
  }
}

module.exports = { TaskForm };
