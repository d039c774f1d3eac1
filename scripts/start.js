require('./install')
require('./build-web')
require('./serve')
