package notification

// DeliverNotification exposes the job handler, which the worker cannot run while Redis is down.
var DeliverNotification = (*Service).deliverNotification
