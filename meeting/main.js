// The meeting page's entry point.
