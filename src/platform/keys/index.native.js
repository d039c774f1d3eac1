// A phone handles the keys of an attached keyboard by itself.
