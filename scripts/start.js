require('./install')
require('./serve')
