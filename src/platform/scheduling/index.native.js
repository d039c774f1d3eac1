// Phones run a list's deferred work at once.
