appId: app.dorobar
---
- runFlow: launch.yaml
- tapOn: Search places, dishes, services
- inputText: Narenj
- pressKey: Enter
- assertVisible: .*Narenj Kitchen.*
- tapOn:
    id: place-row
    index: 0
- assertVisible: Route
