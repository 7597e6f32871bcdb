const { TerminalReporter } = require('metro');

// Metro's logo and progress bars.
const HIDDEN_EVENT_TYPES = [
  'initialize_started',
  'dep_graph_loading',
  'bundle_build_started',
  'bundle_transform_progressed',
  'bundle_build_done',
];

module.exports = class QuietReporter extends TerminalReporter {
  update(event) {
    if (!HIDDEN_EVENT_TYPES.includes(event.type)) {
      super.update(event);
    }
  }
};
