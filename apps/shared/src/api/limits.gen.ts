// Generated from server/api/openapi.yaml by "npm run generate". Do not edit.
export const inputLimits = {
  "UserInput": {
    "displayName": {
      "minLength": 2,
      "maxLength": 40
    },
    "pushToken": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "CodeRequestInput": {
    "email": {
      "minLength": 3,
      "maxLength": 254
    }
  },
  "CodeVerificationInput": {
    "email": {
      "minLength": 3,
      "maxLength": 254
    },
    "code": {
      "minLength": 6,
      "maxLength": 12
    }
  },
  "ReviewInput": {
    "rating": {
      "minimum": 1,
      "maximum": 5
    },
    "text": {
      "minLength": 20,
      "maxLength": 2000
    }
  },
  "ReplyInput": {
    "text": {
      "minLength": 1,
      "maxLength": 1000
    }
  },
  "CheckInInput": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "MenuItemInput": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "price": {
      "minimum": 0,
      "maximum": 1000000000000000
    },
    "description": {
      "maxLength": 200
    }
  },
  "MenuInput": {
    "menuItems": {
      "maxItems": 200
    }
  },
  "BusinessInput": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "nameEn": {
      "maxLength": 120
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "address": {
      "maxLength": 300
    },
    "phone": {
      "maxLength": 40
    },
    "hours": {
      "maxItems": 28
    },
    "menuItems": {
      "maxItems": 200
    }
  },
  "ClaimInput": {
    "note": {
      "minLength": 10,
      "maxLength": 1000
    }
  },
  "CorrectionInput": {
    "hours": {
      "maxItems": 28
    },
    "phone": {
      "minLength": 1,
      "maxLength": 40
    },
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "note": {
      "maxLength": 500
    }
  },
  "MessageInput": {
    "body": {
      "minLength": 1,
      "maxLength": 1000
    }
  },
  "ReasonInput": {
    "reason": {
      "minLength": 1,
      "maxLength": 500
    }
  }
} as const;
