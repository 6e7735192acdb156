"""The development server and its fakes. Production code never imports this package."""
