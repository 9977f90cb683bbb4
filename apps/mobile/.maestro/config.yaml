flows:
  - '*'
executionOrder:
  continueOnFailure: false
  flowsOrder:
    - launch
    - search
