appId: app.dorobar
---
# Yousef Abad, Tehran, which the dev server's demo data covers.
- setLocation:
    latitude: 35.7246
    longitude: 51.4069
- launchApp:
    clearState: true
    permissions:
      all: allow
# A debug build waits for Metro's first bundle.
- extendedWaitUntil:
    visible: Search places, dishes, services
    timeout: 120000
- assertVisible:
    id: place-row
