const removalPresets = {
  spam: 'Spam or advertising',
  abuse: 'Offensive or abusive',
  privacy: 'Shares private information',
  irrelevant: 'Not about this place',
};

export const decisions = {
  approvePlace: { label: 'Approve' },
  rejectPlace: {
    label: 'Reject with a reason',
    dialog: {
      title: 'Reject this registration?',
      message: 'The owner sees your reason and can submit again.',
      confirm: 'Reject registration',
      presets: {
        duplicate: 'Already listed',
        location: 'The pin doesn’t match the address',
        incomplete: 'Details are incomplete',
        unconfirmed: 'We couldn’t confirm this business',
      },
    },
  },
  hidePlace: {
    label: 'Hide',
    dialog: {
      title: 'Hide this place?',
      message:
        'It leaves search, the map and the web until it is restored. Its owner sees your reason.',
      confirm: 'Hide place',
      presets: {
        closed: 'Permanently closed',
        duplicate: 'Duplicate of another place',
        rules: 'Breaks the community rules',
      },
    },
  },
  restorePlace: { label: 'Restore' },
  approveClaim: {
    label: 'Approve',
    dialog: {
      title: 'Approve this claim?',
      message:
        'The member becomes the owner, and their own review of this place is withdrawn. This can’t be undone.',
      confirm: 'Approve claim',
    },
  },
  rejectClaim: {
    label: 'Reject with a reason',
    dialog: {
      title: 'Reject this claim?',
      message: 'The member sees your reason.',
      confirm: 'Reject claim',
      presets: {
        unconfirmed: 'We couldn’t confirm the ownership',
        unreachable: 'Nobody answered the phone',
        otherOwner: 'Someone else owns this business',
      },
    },
  },
  applyCorrection: { label: 'Apply' },
  rejectCorrection: {
    label: 'Reject with a reason',
    dialog: {
      title: 'Reject this correction?',
      message: 'The place stays as it is, and the member sees your reason.',
      confirm: 'Reject correction',
      presets: {
        correct: 'The current details are right',
        unconfirmed: 'We couldn’t confirm this',
        duplicate: 'Already corrected',
      },
    },
  },
  dismissReports: {
    label: 'Dismiss',
    dialog: {
      title: 'Dismiss these reports?',
      message: 'The content stays visible. Your reason goes in the audit log.',
      confirm: 'Dismiss reports',
      presets: {
        allowed: 'Doesn’t break the rules',
        opinion: 'An honest opinion',
        unconfirmed: 'Not enough evidence',
      },
    },
  },
  removeReview: {
    label: 'Remove',
    dialog: {
      title: 'Remove this review?',
      message:
        'Its photos and points go with it, and the author sees your reason. This can’t be undone.',
      confirm: 'Remove review',
      presets: removalPresets,
    },
  },
  removePhoto: {
    label: 'Remove',
    dialog: {
      title: 'Remove this photo?',
      message: 'Any points it earned are taken back. This can’t be undone.',
      confirm: 'Remove photo',
      presets: removalPresets,
    },
  },
  removeReply: {
    label: 'Remove',
    dialog: {
      title: 'Remove this reply?',
      message: 'The review itself stays. This can’t be undone.',
      confirm: 'Remove reply',
      presets: removalPresets,
    },
  },
  removeMessage: {
    label: 'Remove',
    dialog: {
      title: 'Remove this message?',
      message: 'Neither side can read it afterwards. This can’t be undone.',
      confirm: 'Remove message',
      presets: removalPresets,
    },
  },
  suspendMember: {
    label: 'Suspend',
    dialog: {
      title: 'Suspend this member?',
      message: 'They are signed out everywhere and can’t sign in until they are reinstated.',
      confirm: 'Suspend member',
      presets: { spam: 'Repeated spam', abuse: 'Harassing others', fraud: 'Fake reviews' },
    },
  },
  reinstateMember: { label: 'Reinstate' },
};
