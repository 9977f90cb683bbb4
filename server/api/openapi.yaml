openapi: 3.0.3
info:
  title: Dorobar API
  version: 1.0.0
  description: Strings in JSON bodies are trimmed before validation, and their limits count Unicode code points. Optional response fields are omitted when they have no value.
tags:
  - name: Service
  - name: Directory
  - name: Authentication
  - name: Account
  - name: Reviews
  - name: Photos
  - name: Check-ins
  - name: Community
  - name: Businesses
  - name: Messages
  - name: Moderation
paths:
  /healthz:
    get:
      operationId: getLiveness
      tags: [Service]
      summary: Check that the process is alive
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [Service]
      summary: Check that the server can serve requests
      description: 503 while PostgreSQL is unreachable.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }
  /reachability:
    head:
      operationId: checkReachability
      tags: [Service]
      summary: Answer the app's connectivity probe
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /config:
    get:
      operationId: getAppConfig
      tags: [Service]
      summary: Get the ride provider and the policy pages
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppConfig' }
        default: { $ref: '#/components/responses/Failure' }
  /categories:
    get:
      operationId: listCategories
      tags: [Directory]
      summary: List the categories
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CategoryList' }
        default: { $ref: '#/components/responses/Failure' }
  /neighborhoods:
    get:
      operationId: listNeighborhoods
      tags: [Directory]
      summary: List or search neighborhoods
      description: Ordered by city, then by the name shown in the language of Accept-Language.
      security: []
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NeighborhoodList' }
        default: { $ref: '#/components/responses/Failure' }
  /neighborhoods/{id}:
    get:
      operationId: getNeighborhood
      tags: [Directory]
      summary: Get a neighborhood with its boundary
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NeighborhoodDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /coverage:
    get:
      operationId: getCoverage
      tags: [Directory]
      summary: Find the neighborhood of a position
      security: []
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Coverage' }
        default: { $ref: '#/components/responses/Failure' }
  /places:
    get:
      operationId: searchPlaces
      tags: [Directory]
      summary: Search approved places near a position
      security: []
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - name: radius
          in: query
          description: 'Meters. Without it: 3 km, or 10 km when fewer than 10 places match within 3 km.'
          schema: { type: integer, minimum: 1, maximum: 50000 }
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/CategoryFilter'
        - name: openNow
          in: query
          schema: { type: boolean }
        - $ref: '#/components/parameters/Sort'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /popular-places:
    get:
      operationId: listPopularPlaces
      tags: [Directory]
      summary: List nearby places by the last week's activity
      description: One page of up to 10 places.
      security: []
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PopularPlaceList' }
        default: { $ref: '#/components/responses/Failure' }
  /places/{id}:
    get:
      operationId: getPlace
      tags: [Directory]
      summary: Get a place
      security: [{}, { member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /map/pins:
    get:
      operationId: getMapPins
      tags: [Directory]
      summary: Get the pins and clusters of an area
      security: []
      parameters:
        - $ref: '#/components/parameters/West'
        - $ref: '#/components/parameters/South'
        - $ref: '#/components/parameters/East'
        - $ref: '#/components/parameters/North'
        - name: zoom
          in: query
          required: true
          schema:
            type: number
            format: double
            minimum: 0
            maximum: 24
        - $ref: '#/components/parameters/CategoryFilter'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MapFeatures' }
        default: { $ref: '#/components/responses/Failure' }
  /map/places:
    get:
      operationId: listMapPlaces
      tags: [Directory]
      summary: List the places of an area
      description: lat and lng are the origin of distanceMeters and may lie outside the area.
      security: []
      parameters:
        - $ref: '#/components/parameters/West'
        - $ref: '#/components/parameters/South'
        - $ref: '#/components/parameters/East'
        - $ref: '#/components/parameters/North'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/CategoryFilter'
        - $ref: '#/components/parameters/Sort'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceList' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/request:
    post:
      operationId: requestCode
      tags: [Authentication]
      summary: Mail a sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequestInput' }
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifyCode
      tags: [Authentication]
      summary: Exchange a code for a session
      description: Creates the account on first use. A wrong, used or expired code is a 401 with the code invalid_code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerificationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/signout:
    post:
      operationId: signOut
      tags: [Authentication]
      summary: Revoke the session
      security: [{ member: [] }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getAccount
      tags: [Account]
      summary: Get the account
      security: [{ member: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      tags: [Account]
      summary: Update the account
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      tags: [Account]
      summary: Delete the account and its contributions
      security: [{ member: [] }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/avatar:
    put:
      operationId: setAvatar
      tags: [Account]
      summary: Set the avatar
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/AvatarInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAvatar
      tags: [Account]
      summary: Delete the avatar
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /me/stats:
    get:
      operationId: getUserStats
      tags: [Account]
      summary: Get the rank and level progress
      security: [{ member: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserStats' }
        default: { $ref: '#/components/responses/Failure' }
  /me/export:
    get:
      operationId: exportAccount
      tags: [Account]
      summary: Export the account's data
      security: [{ member: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserExport' }
        default: { $ref: '#/components/responses/Failure' }
  /me/saved-places:
    get:
      operationId: listSavedPlaces
      tags: [Account]
      summary: List saved places, newest first
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceList' }
        default: { $ref: '#/components/responses/Failure' }
  /me/saved-places/{id}:
    put:
      operationId: savePlace
      tags: [Account]
      summary: Save a place
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unsavePlace
      tags: [Account]
      summary: Remove a saved place
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /places/{id}/reviews:
    get:
      operationId: listPlaceReviews
      tags: [Reviews]
      summary: List a place's reviews
      security: [{}, { member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: filter
          in: query
          schema: { $ref: '#/components/schemas/ReviewFilter' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewList' }
        default: { $ref: '#/components/responses/Failure' }
  /me/reviews:
    get:
      operationId: listOwnReviews
      tags: [Reviews]
      summary: List the caller's reviews, removed ones included
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewDetailList' }
        default: { $ref: '#/components/responses/Failure' }
  /reviews:
    post:
      operationId: createReview
      tags: [Reviews]
      summary: Write a review
      description: A second review of one place is a 409 with the code review_exists and reviewId.
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewReviewInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Failure' }
  /reviews/{id}:
    get:
      operationId: getReview
      tags: [Reviews]
      summary: Get a review
      security: [{}, { member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewDetail' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateReview
      tags: [Reviews]
      summary: Edit a review
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteReview
      tags: [Reviews]
      summary: Delete a review and its photos
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /reviews/{id}/reply:
    post:
      operationId: replyToReview
      tags: [Reviews]
      summary: Write or edit the owner's reply
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReplyInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteReply
      tags: [Reviews]
      summary: Delete the owner's reply
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /places/{id}/photos:
    get:
      operationId: listPlacePhotos
      tags: [Photos]
      summary: "List a place's photos: the cover, then the newest"
      security: [{}, { member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoList' }
        default: { $ref: '#/components/responses/Failure' }
  /photos:
    post:
      operationId: uploadPhoto
      tags: [Photos]
      summary: Upload a photo
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Failure' }
  /photos/{id}:
    delete:
      operationId: deletePhoto
      tags: [Photos]
      summary: Delete a photo
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /media/{key}:
    get:
      operationId: getMedia
      tags: [Photos]
      summary: Download a photo, thumbnail or avatar
      description: Photos of a place that is not approved need the owner's or a moderator's token.
      security: [{}, { member: [] }]
      parameters:
        - name: key
          in: path
          required: true
          schema: { type: string, minLength: 1, maxLength: 100 }
      responses:
        '200':
          description: OK
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /checkins:
    post:
      operationId: createCheckIn
      tags: [Check-ins]
      summary: Check in at a place
      description: More than 300 m away is a 422 with the code too_far. A repeat on the same day is a 200. The coordinates are not stored.
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckInInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckInResult' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckInResult' }
        default: { $ref: '#/components/responses/Failure' }
  /checkins/{id}:
    patch:
      operationId: updateCheckIn
      tags: [Check-ins]
      summary: Show or hide a check-in in the feed
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckInSharingInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckIn' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCheckIn
      tags: [Check-ins]
      summary: Delete a check-in and reverse its points
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/checkins:
    get:
      operationId: listDiary
      tags: [Check-ins]
      summary: List the diary, newest first
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DiaryEntryList' }
        default: { $ref: '#/components/responses/Failure' }
  /neighborhoods/{id}/feed:
    get:
      operationId: getFeed
      tags: [Community]
      summary: List a neighborhood's recent activity
      security: [{}, { member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: filter
          in: query
          schema: { $ref: '#/components/schemas/FeedFilter' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedItemList' }
        default: { $ref: '#/components/responses/Failure' }
  /neighborhoods/{id}/leaderboard:
    get:
      operationId: getLeaderboard
      tags: [Community]
      summary: Rank members by this month's points
      description: ownEntry is present when the caller has a positive total, whatever the page.
      security: [{}, { member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Leaderboard' }
        default: { $ref: '#/components/responses/Failure' }
  /reports:
    post:
      operationId: createReport
      tags: [Community]
      summary: Report content
      description: Reporting a target again returns the caller's first report.
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Failure' }
  /places/{id}/corrections:
    post:
      operationId: createCorrection
      tags: [Community]
      summary: Suggest a correction
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorrectionInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Correction' }
        default: { $ref: '#/components/responses/Failure' }
  /me/businesses:
    get:
      operationId: listOwnBusinesses
      tags: [Businesses]
      summary: List the caller's businesses in every status
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceList' }
        default: { $ref: '#/components/responses/Failure' }
  /me/claims:
    get:
      operationId: listOwnClaims
      tags: [Businesses]
      summary: List the caller's pending and rejected claims
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClaimList' }
        default: { $ref: '#/components/responses/Failure' }
  /similar-places:
    get:
      operationId: listSimilarPlaces
      tags: [Businesses]
      summary: List nearby places with a similar name
      description: One page of up to 5 places.
      security: []
      parameters:
        - name: name
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 120 }
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceList' }
        default: { $ref: '#/components/responses/Failure' }
  /places/{id}/claims:
    post:
      operationId: createClaim
      tags: [Businesses]
      summary: Claim a place that has no owner
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClaimInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Claim' }
        default: { $ref: '#/components/responses/Failure' }
  /businesses:
    post:
      operationId: registerBusiness
      tags: [Businesses]
      summary: Register a business as pending
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BusinessInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /businesses/{id}:
    put:
      operationId: updateBusiness
      tags: [Businesses]
      summary: Edit a business
      description: Editing a rejected business resubmits it.
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BusinessInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /businesses/{id}/menu:
    put:
      operationId: replaceMenu
      tags: [Businesses]
      summary: Replace the menu
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MenuInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /businesses/{id}/cover:
    put:
      operationId: setCover
      tags: [Businesses]
      summary: Choose the cover photo
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CoverInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /businesses/{id}/closure:
    put:
      operationId: setClosure
      tags: [Businesses]
      summary: Close temporarily
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClosureInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceDetail' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteClosure
      tags: [Businesses]
      summary: End a temporary closure
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /businesses/{id}/stats:
    get:
      operationId: getBusinessStats
      tags: [Businesses]
      summary: Get the last 30 days
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BusinessStats' }
        default: { $ref: '#/components/responses/Failure' }
  /threads:
    get:
      operationId: listThreads
      tags: [Messages]
      summary: List threads that have a message, most recent first
      security: [{ member: [] }]
      parameters:
        - name: placeId
          in: query
          description: Only the threads of this place.
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: openThread
      tags: [Messages]
      summary: Start or find the thread with a business
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ThreadInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
        default: { $ref: '#/components/responses/Failure' }
  /threads/{id}:
    get:
      operationId: getThread
      tags: [Messages]
      summary: Get a thread
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
        default: { $ref: '#/components/responses/Failure' }
  /threads/{id}/messages:
    get:
      operationId: listMessages
      tags: [Messages]
      summary: List messages, newest first
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: sendMessage
      tags: [Messages]
      summary: Send a message
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Failure' }
  /threads/{id}/read:
    post:
      operationId: markThreadRead
      tags: [Messages]
      summary: Mark a thread as read
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /threads/{id}/block:
    put:
      operationId: blockThread
      tags: [Messages]
      summary: Block the other side
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unblockThread
      tags: [Messages]
      summary: Unblock the other side
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/unread:
    get:
      operationId: getUnreadSummary
      tags: [Messages]
      summary: Count unread messages
      security: [{ member: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadSummary' }
        default: { $ref: '#/components/responses/Failure' }
  /me/blocks:
    get:
      operationId: listBlocks
      tags: [Messages]
      summary: List blocked members and businesses
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockList' }
        default: { $ref: '#/components/responses/Failure' }
  /me/blocks/{id}:
    put:
      operationId: blockUser
      tags: [Messages]
      summary: Block a user
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: placeId
          in: query
          description: The user's business, whose name the blocked list then shows.
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unblockUser
      tags: [Messages]
      summary: Unblock a user
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /ws:
    get:
      operationId: connectSocket
      tags: [Messages]
      summary: Open the WebSocket
      description: 'Frames are JSON: ClientEvent and ServerEvent. Without an Authorization header the first frame must be authenticate. The server answers ready, then sends every notification that is not acknowledged. It answers ping with pong, and closes with code 4401 when the session is invalid or ends.'
      security: [{}, { member: [] }]
      responses:
        '101': { description: Switching protocols }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/summary:
    get:
      operationId: getModerationSummary
      tags: [Moderation]
      summary: Count the items of each queue
      security: [{ moderator: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationSummary' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/registrations:
    get:
      operationId: listRegistrations
      tags: [Moderation]
      summary: List pending places, oldest first
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationPlaceList' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/places:
    get:
      operationId: searchModerationPlaces
      tags: [Moderation]
      summary: Search places of every status
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Query'
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/PlaceStatus' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationPlaceList' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/places/{id}:
    get:
      operationId: getModerationPlace
      tags: [Moderation]
      summary: Get a place with its owner and possible duplicates
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationPlaceDetail' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: editPlace
      tags: [Moderation]
      summary: Edit a place
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BusinessInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/places/{id}/approve:
    post:
      operationId: approvePlace
      tags: [Moderation]
      summary: Approve a pending place
      description: A second decision on the same item is a 409 with the code already_decided.
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/places/{id}/reject:
    post:
      operationId: rejectPlace
      tags: [Moderation]
      summary: Reject a pending place
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/places/{id}/hide:
    post:
      operationId: hidePlace
      tags: [Moderation]
      summary: Hide an approved place
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/places/{id}/restore:
    post:
      operationId: restorePlace
      tags: [Moderation]
      summary: Restore a hidden place
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/claims:
    get:
      operationId: listClaims
      tags: [Moderation]
      summary: List pending claims, oldest first
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationClaimList' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/claims/{id}/approve:
    post:
      operationId: approveClaim
      tags: [Moderation]
      summary: Approve a claim
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/claims/{id}/reject:
    post:
      operationId: rejectClaim
      tags: [Moderation]
      summary: Reject a claim
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/corrections:
    get:
      operationId: listCorrections
      tags: [Moderation]
      summary: List pending corrections, oldest first
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationCorrectionList' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/corrections/{id}/apply:
    post:
      operationId: applyCorrection
      tags: [Moderation]
      summary: Apply a correction
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/corrections/{id}/reject:
    post:
      operationId: rejectCorrection
      tags: [Moderation]
      summary: Reject a correction
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/reports:
    get:
      operationId: listReports
      tags: [Moderation]
      summary: List open reports by target, oldest first
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportGroupList' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/reports/dismiss:
    post:
      operationId: dismissReports
      tags: [Moderation]
      summary: Dismiss a target's open reports
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/reviews/{id}/remove:
    post:
      operationId: removeReview
      tags: [Moderation]
      summary: Remove a review and its photos
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/photos/{id}/remove:
    post:
      operationId: removePhoto
      tags: [Moderation]
      summary: Remove a photo
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/replies/{id}/remove:
    post:
      operationId: removeReply
      tags: [Moderation]
      summary: Remove the owner's reply to the review with this id
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/messages/{id}/remove:
    post:
      operationId: removeMessage
      tags: [Moderation]
      summary: Remove a reported message
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/members:
    get:
      operationId: searchMembers
      tags: [Moderation]
      summary: Search members by display name or exact email address
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Query'
        - name: suspended
          in: query
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationMemberList' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/members/{id}/suspend:
    post:
      operationId: suspendMember
      tags: [Moderation]
      summary: Suspend a member and end their sessions
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationMember' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/members/{id}/reinstate:
    post:
      operationId: reinstateMember
      tags: [Moderation]
      summary: End a suspension
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationMember' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/audit-log:
    get:
      operationId: listAuditEntries
      tags: [Moderation]
      summary: List moderator actions, newest first
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryList' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    member:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: The token from POST /auth/verify.
    moderator:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: The token of an account with the moderator role.
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: nextCursor of the previous page.
      schema: { type: string, maxLength: 500 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }
    Lat:
      name: lat
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Latitude' }
    Lng:
      name: lng
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Longitude' }
    West:
      name: west
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Longitude' }
    South:
      name: south
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Latitude' }
    East:
      name: east
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Longitude' }
    North:
      name: north
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Latitude' }
    Query:
      name: q
      in: query
      description: Matches word prefixes.
      schema: { type: string, maxLength: 120 }
    CategoryFilter:
      name: category
      in: query
      schema: { $ref: '#/components/schemas/CategoryId' }
    Sort:
      name: sort
      in: query
      description: distance by default. rating weighs the average by the number of reviews.
      schema: { $ref: '#/components/schemas/PlaceSort' }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A replay returns the first result and has no second effect. Keys never expire.
      schema: { type: string, format: uuid }
  responses:
    Failure:
      description: 400 invalid input, 401 no valid session, 403 not allowed, 404 not found, 409 conflict, 413 too large, 415 unsupported media type, 422 refused by a product rule, 429 rate limited (with Retry-After), 503 dependency unavailable.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
  schemas:
    ErrorResponse:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: Stable identifier in snake case.
        message:
          type: string
          description: Text for users, in the language of Accept-Language.
        fields:
          type: object
          description: Message per invalid parameter or body field. Nested fields use dots, as in hours.0.opens.
          additionalProperties: { type: string }
        reviewId:
          type: string
          format: uuid
          description: The existing review, with the code review_exists.
    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
          description: ok, or degraded while Redis is unreachable and only browsing is guaranteed.
    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
    Language:
      type: string
      enum: [en, fa]
    Calendar:
      type: string
      enum: [gregorian, persian]
    CategoryId:
      type: string
      enum: [restaurant, cafe, bakery, grocery, store, gym, pool, salon, repair, clinic, pharmacy]
    PlaceStatus:
      type: string
      enum: [pending, approved, rejected, hidden]
    PlaceSource:
      type: string
      enum: [osm, csv, owner]
      description: Places from osm must show the OpenStreetMap attribution.
    PlaceSort:
      type: string
      enum: [distance, rating]
    Level:
      type: string
      enum: [newcomer, regular, insider, localExpert]
    Role:
      type: string
      enum: [member, owner, moderator]
    ContentStatus:
      type: string
      enum: [visible, removed]
    ReviewFilter:
      type: string
      enum: [newest, visited, withPhotos, lowest, unansweredFirst]
    FeedFilter:
      type: string
      enum: [all, places, residents]
    FeedItemKind:
      type: string
      enum: [review, checkin]
    TransitKind:
      type: string
      enum: [bus, metro]
    DecisionStatus:
      type: string
      enum: [pending, approved, rejected]
    ReportTargetType:
      type: string
      enum: [review, photo, reply, message]
      description: The targetId of a reply is the id of its review.
    CorrectionKind:
      type: string
      enum: [hours, phone, name, location, closed]
    ThreadRole:
      type: string
      enum: [member, owner]
    NotificationKind:
      type: string
      enum: [message, review, reply, moderation]
    RideProvider:
      type: object
      required: [name, urlTemplate, androidStoreUrl, iosStoreUrl]
      properties:
        name: { type: string }
        urlTemplate:
          type: string
          description: May hold {lat}, {lng}, {name} and {address}.
        androidStoreUrl: { type: string }
        iosStoreUrl: { type: string }
    AppConfig:
      type: object
      required: [ride, rulesUrl, privacyUrl, accountDeletionUrl]
      properties:
        ride: { $ref: '#/components/schemas/RideProvider' }
        rulesUrl: { type: string }
        privacyUrl: { type: string }
        accountDeletionUrl: { type: string }
    Category:
      type: object
      required: [id, name, isFood]
      properties:
        id: { $ref: '#/components/schemas/CategoryId' }
        name:
          type: string
          description: In the language of Accept-Language.
        isFood: { type: boolean }
    Boundary:
      type: object
      description: A GeoJSON MultiPolygon.
      required: [type, coordinates]
      properties:
        type: { type: string, description: Always MultiPolygon. }
        coordinates:
          type: array
          items:
            type: array
            items:
              type: array
              items:
                type: array
                items: { type: number, format: double }
    Neighborhood:
      type: object
      required: [id, name, city, centerLat, centerLng]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        nameEn: { type: string }
        city:
          type: string
          description: In the language of Accept-Language.
        centerLat: { $ref: '#/components/schemas/Latitude' }
        centerLng: { $ref: '#/components/schemas/Longitude' }
    NeighborhoodDetail:
      allOf:
        - $ref: '#/components/schemas/Neighborhood'
        - type: object
          properties:
            boundary: { $ref: '#/components/schemas/Boundary' }
    Coverage:
      type: object
      description: neighborhood is absent outside the covered area.
      properties:
        neighborhood: { $ref: '#/components/schemas/Neighborhood' }
    TimeOfDay:
      type: string
      pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      example: '09:30'
    OpeningHours:
      type: object
      description: One interval. closes before opens runs into the next day; closes equal to opens is 24 hours.
      required: [weekday, opens, closes]
      properties:
        weekday:
          type: integer
          description: 0 is Saturday and 6 is Friday.
          minimum: 0
          maximum: 6
        opens: { $ref: '#/components/schemas/TimeOfDay' }
        closes: { $ref: '#/components/schemas/TimeOfDay' }
        closed:
          type: boolean
          description: Overrides the times.
          x-go-type-skip-optional-pointer: true
          x-omitempty: false
    Place:
      type: object
      required:
        [
          id,
          name,
          categoryId,
          lat,
          lng,
          address,
          neighborhoodId,
          status,
          slug,
          ratingAvg,
          ratingCount,
          createdAt,
          hours,
          utcOffset,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        nameEn: { type: string }
        categoryId: { $ref: '#/components/schemas/CategoryId' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        address: { type: string, description: Empty when unknown. }
        phone: { type: string, description: E.164. }
        neighborhoodId: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PlaceStatus' }
        statusReason:
          type: string
          description: Why a moderator rejected or hid the place.
        slug: { type: string }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        createdAt: { type: string, format: date-time }
        hours:
          type: array
          items: { $ref: '#/components/schemas/OpeningHours' }
          description: Empty when unknown.
        utcOffset:
          type: string
          description: The current offset of the city's time zone.
          example: '+03:30'
        reopensOn:
          type: string
          format: date
          description: The place is temporarily closed before this local date.
        thumbnailUrl:
          type: string
          description: Thumbnail of the cover photo.
        distanceMeters:
          type: number
          format: double
          description: Present when the request has an origin.
        matchedMenuItem:
          type: string
          description: The menu item that matched q, when the names did not.
    MenuItem:
      type: object
      required: [id, name, price]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        price: { type: integer, format: int64, description: Rials. }
        description: { type: string }
    TransitStop:
      type: object
      required: [id, name, kind, lat, lng, distanceMeters]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        nameEn: { type: string }
        kind: { $ref: '#/components/schemas/TransitKind' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        distanceMeters: { type: number, format: double }
    RatingSummary:
      type: object
      required: [average, count, histogram]
      properties:
        average: { type: number, format: double }
        count: { type: integer }
        histogram:
          type: array
          items: { type: integer }
          minItems: 5
          maxItems: 5
          description: Review counts for 1 to 5 stars.
    PlaceViewer:
      type: object
      description: The signed-in caller's relation to a place.
      required: [isOwner, isSaved, hasPendingClaim]
      properties:
        isOwner: { type: boolean }
        isSaved: { type: boolean }
        hasPendingClaim: { type: boolean }
        reviewId:
          type: string
          format: uuid
          description: The caller's review of the place, visible or removed.
    PlaceDetail:
      allOf:
        - $ref: '#/components/schemas/Place'
        - type: object
          required:
            [neighborhood, source, menuItems, transitStops, ratingSummary, photos, photoCount]
          properties:
            neighborhood: { $ref: '#/components/schemas/Neighborhood' }
            source: { $ref: '#/components/schemas/PlaceSource' }
            formattedPhone:
              type: string
              description: phone in its national format.
            pageUrl:
              type: string
              description: The public page of an approved place. Append /qr for its printable poster and /qr.png for the code alone.
            menuItems:
              type: array
              items: { $ref: '#/components/schemas/MenuItem' }
              description: Empty for categories that are not food.
            menuUpdatedAt: { type: string, format: date-time }
            transitStops:
              type: array
              items: { $ref: '#/components/schemas/TransitStop' }
            ratingSummary: { $ref: '#/components/schemas/RatingSummary' }
            photos:
              type: array
              items: { $ref: '#/components/schemas/Photo' }
              description: 'Up to 10 photos: the cover, then the newest.'
            photoCount: { type: integer }
            viewer: { $ref: '#/components/schemas/PlaceViewer' }
    PopularPlace:
      allOf:
        - $ref: '#/components/schemas/Place'
        - type: object
          required: [activityCount]
          properties:
            activityCount:
              type: integer
              description: Shared check-ins and reviews of the last 7 days.
    MapPin:
      type: object
      required: [id, categoryId, lat, lng]
      properties:
        id: { type: string, format: uuid }
        categoryId: { $ref: '#/components/schemas/CategoryId' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    MapCluster:
      type: object
      required: [lat, lng, placeCount]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        placeCount: { type: integer }
    MapFeatures:
      type: object
      description: At most 300 features, whose counts cover every place in view.
      required: [pins, clusters]
      properties:
        pins:
          type: array
          items: { $ref: '#/components/schemas/MapPin' }
        clusters:
          type: array
          items: { $ref: '#/components/schemas/MapCluster' }
    Member:
      type: object
      description: A user as other people see them.
      required: [id, displayName, level, reviewCount]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        avatarUrl: { type: string }
        level: { $ref: '#/components/schemas/Level' }
        reviewCount: { type: integer }
    User:
      description: The caller's own account.
      allOf:
        - $ref: '#/components/schemas/Member'
        - type: object
          required:
            [
              email,
              points,
              role,
              sharesCheckIns,
              acceptsRules,
              language,
              emailsUnreadMessages,
              createdAt,
            ]
          properties:
            email: { type: string }
            homeNeighborhoodId: { type: string, format: uuid }
            homeNeighborhood: { $ref: '#/components/schemas/Neighborhood' }
            points: { type: integer }
            role: { $ref: '#/components/schemas/Role' }
            sharesCheckIns: { type: boolean }
            acceptsRules:
              type: boolean
              description: False until the first profile set-up is complete.
            language: { $ref: '#/components/schemas/Language' }
            emailsUnreadMessages: { type: boolean }
            createdAt: { type: string, format: date-time }
    UserInput:
      type: object
      properties:
        displayName: { type: string, minLength: 2, maxLength: 40 }
        homeNeighborhoodId: { type: string, format: uuid }
        sharesCheckIns: { type: boolean }
        acceptsRules: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
        emailsUnreadMessages: { type: boolean }
        pushToken: { type: string, minLength: 1, maxLength: 200 }
    UserStats:
      type: object
      required: [visitedPlaceCount, levelPoints]
      properties:
        rank:
          type: integer
          description: This month's rank in the home neighborhood.
        visitedPlaceCount: { type: integer }
        levelPoints:
          type: integer
          description: Points at which the current level starts.
        nextLevel: { $ref: '#/components/schemas/Level' }
        nextLevelPoints: { type: integer }
    UserExport:
      type: object
      description: Everything stored about the caller, with one property per kind of record.
      additionalProperties: true
    CodeRequestInput:
      type: object
      required: [email]
      properties:
        email: { type: string, minLength: 3, maxLength: 254 }
    CodeVerificationInput:
      type: object
      required: [email, code]
      properties:
        email: { type: string, minLength: 3, maxLength: 254 }
        code:
          type: string
          minLength: 6
          maxLength: 12
          description: Six Latin, Persian or Arabic digits.
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Photo:
      type: object
      required: [id, placeId, userId, storageKey, url, thumbnailUrl, width, height, createdAt]
      properties:
        id: { type: string, format: uuid }
        placeId: { type: string, format: uuid }
        reviewId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        storageKey: { type: string }
        url: { type: string }
        thumbnailUrl: { type: string }
        width: { type: integer }
        height: { type: integer }
        createdAt: { type: string, format: date-time }
    PhotoInput:
      type: object
      required: [file, placeId]
      properties:
        file:
          type: string
          format: binary
          description: JPEG or PNG of at most 10 MB and 50 megapixels.
        placeId: { type: string, format: uuid }
        reviewId:
          type: string
          format: uuid
          description: Omit for the owner's photo of the business.
    AvatarInput:
      type: object
      required: [file]
      properties:
        file:
          type: string
          format: binary
          description: JPEG or PNG of at most 10 MB and 50 megapixels.
    Review:
      type: object
      required:
        [id, placeId, userId, rating, text, status, isVisited, createdAt, updatedAt, author, photos]
      properties:
        id: { type: string, format: uuid }
        placeId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        rating: { type: integer }
        text: { type: string }
        status: { $ref: '#/components/schemas/ContentStatus' }
        removalReason: { type: string }
        ownerReply: { type: string }
        replyAt: { type: string, format: date-time }
        isVisited: { type: boolean }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        author: { $ref: '#/components/schemas/Member' }
        photos:
          type: array
          items: { $ref: '#/components/schemas/Photo' }
    ReviewDetail:
      allOf:
        - $ref: '#/components/schemas/Review'
        - type: object
          required: [place]
          properties:
            place: { $ref: '#/components/schemas/Place' }
    ReviewInput:
      type: object
      required: [rating, text]
      properties:
        rating: { type: integer, minimum: 1, maximum: 5 }
        text: { type: string, minLength: 20, maxLength: 2000 }
    NewReviewInput:
      allOf:
        - $ref: '#/components/schemas/ReviewInput'
        - type: object
          required: [placeId]
          properties:
            placeId: { type: string, format: uuid }
    ReplyInput:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 1000 }
    CheckIn:
      type: object
      required: [id, userId, placeId, neighborhoodId, visitedAt, visitedOn, isShared, isShareable]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        placeId: { type: string, format: uuid }
        neighborhoodId: { type: string, format: uuid }
        visitedAt: { type: string, format: date-time }
        visitedOn:
          type: string
          format: date
          description: The date in the city's time zone.
        isShared: { type: boolean }
        isShareable:
          type: boolean
          description: False at clinics and pharmacies.
    CheckInResult:
      allOf:
        - $ref: '#/components/schemas/CheckIn'
        - type: object
          required: [pointsAwarded, visitCount]
          properties:
            pointsAwarded:
              type: integer
              description: 0 for a repeat on the same day.
            visitCount:
              type: integer
              description: The caller's check-ins at this place.
    CheckInInput:
      type: object
      required: [placeId, lat, lng]
      properties:
        placeId: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    CheckInSharingInput:
      type: object
      required: [isShared]
      properties:
        isShared: { type: boolean }
    DiaryEntry:
      allOf:
        - $ref: '#/components/schemas/CheckIn'
        - type: object
          required: [place]
          properties:
            place: { $ref: '#/components/schemas/Place' }
            rating:
              type: integer
              description: The caller's rating of the place.
    FeedItem:
      type: object
      required: [id, kind, occurredOn, author, place]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/FeedItemKind' }
        occurredOn:
          type: string
          format: date
          description: The date in the city's time zone. The time of a check-in is never exposed.
        author: { $ref: '#/components/schemas/Member' }
        place: { $ref: '#/components/schemas/Place' }
        review: { $ref: '#/components/schemas/Review' }
    LeaderboardEntry:
      type: object
      required: [rank, points, user]
      properties:
        rank: { type: integer }
        points: { type: integer }
        user: { $ref: '#/components/schemas/Member' }
    MenuItemInput:
      type: object
      required: [name, price]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        price:
          type: integer
          format: int64
          minimum: 0
          maximum: 1000000000000000
          description: Rials.
        description: { type: string, maxLength: 200 }
    MenuInput:
      type: object
      required: [menuItems]
      properties:
        menuItems: { $ref: '#/components/schemas/MenuItemsInput' }
    MenuItemsInput:
      type: array
      items: { $ref: '#/components/schemas/MenuItemInput' }
      maxItems: 200
      description: The whole menu, in display order.
    HoursInput:
      type: array
      items: { $ref: '#/components/schemas/OpeningHours' }
      maxItems: 28
    BusinessInput:
      type: object
      description: Omitting menuItems keeps the stored menu.
      required: [name, categoryId, lat, lng, address, hours]
      properties:
        name: { type: string, minLength: 1, maxLength: 120 }
        nameEn: { type: string, maxLength: 120 }
        categoryId: { $ref: '#/components/schemas/CategoryId' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        address: { type: string, maxLength: 300 }
        phone:
          type: string
          maxLength: 40
          description: National or international format, in any digit set.
        hours: { $ref: '#/components/schemas/HoursInput' }
        menuItems: { $ref: '#/components/schemas/MenuItemsInput' }
    CoverInput:
      type: object
      required: [photoId]
      properties:
        photoId: { type: string, format: uuid }
    ClosureInput:
      type: object
      required: [reopensOn]
      properties:
        reopensOn:
          type: string
          format: date
          description: After today and at most one year ahead.
    DailyActivity:
      type: object
      required: [date, checkInCount]
      properties:
        date: { type: string, format: date }
        checkInCount: { type: integer }
    BusinessStats:
      type: object
      description: The last 30 days.
      required:
        [
          checkInCount,
          previousCheckInCount,
          reviewCount,
          saveCount,
          days,
          unansweredReviewCount,
          unreadMessageCount,
        ]
      properties:
        checkInCount: { type: integer }
        previousCheckInCount:
          type: integer
          description: Check-ins of the 30 days before.
        reviewCount: { type: integer }
        ratingAvg:
          type: number
          format: double
          description: Average of the period's reviews.
        saveCount: { type: integer }
        days:
          type: array
          items: { $ref: '#/components/schemas/DailyActivity' }
          description: 30 days, oldest first.
        unansweredReviewCount:
          type: integer
          description: Not limited to the period.
        unreadMessageCount:
          type: integer
          description: Not limited to the period.
    ClaimInput:
      type: object
      required: [note]
      properties:
        note:
          type: string
          minLength: 10
          maxLength: 1000
          description: How a moderator can confirm the ownership.
    Claim:
      type: object
      required: [id, place, note, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        place: { $ref: '#/components/schemas/Place' }
        note: { type: string }
        status: { $ref: '#/components/schemas/DecisionStatus' }
        statusReason: { type: string }
        createdAt: { type: string, format: date-time }
    CorrectionInput:
      type: object
      description: The field that kind names is required; location requires lat and lng; closed requires none.
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/CorrectionKind' }
        hours: { $ref: '#/components/schemas/HoursInput' }
        phone: { type: string, minLength: 1, maxLength: 40 }
        name: { type: string, minLength: 1, maxLength: 120 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        note: { type: string, maxLength: 500 }
    Correction:
      allOf:
        - $ref: '#/components/schemas/CorrectionInput'
        - type: object
          required: [id, place, status, createdAt]
          properties:
            id: { type: string, format: uuid }
            place: { $ref: '#/components/schemas/Place' }
            status: { $ref: '#/components/schemas/DecisionStatus' }
            createdAt: { type: string, format: date-time }
    Message:
      type: object
      required: [id, threadId, senderId, body, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        body:
          type: string
          description: Empty when removed by a moderator.
        status: { $ref: '#/components/schemas/ContentStatus' }
        createdAt: { type: string, format: date-time }
        idempotencyKey:
          type: string
          format: uuid
          description: Shown to the sender only, to match a queued message.
    MessageInput:
      type: object
      required: [body]
      properties:
        body: { type: string, minLength: 1, maxLength: 1000 }
    ThreadInput:
      type: object
      required: [placeId]
      properties:
        placeId: { type: string, format: uuid }
    Thread:
      type: object
      description: A thread as the caller sees it; role is the caller's side.
      required:
        [
          id,
          placeId,
          userId,
          role,
          place,
          member,
          lastMessageAt,
          unreadForUser,
          unreadForOwner,
          isBlocked,
        ]
      properties:
        id: { type: string, format: uuid }
        placeId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/ThreadRole' }
        place: { $ref: '#/components/schemas/Place' }
        member: { $ref: '#/components/schemas/Member' }
        lastMessageAt: { type: string, format: date-time }
        lastMessage: { $ref: '#/components/schemas/Message' }
        unreadForUser:
          type: integer
          description: 0 unless role is member.
        unreadForOwner:
          type: integer
          description: 0 unless role is owner.
        isBlocked:
          type: boolean
          description: The caller blocked the other side.
    UnreadSummary:
      type: object
      required: [messageCount]
      properties:
        messageCount: { type: integer }
    Block:
      type: object
      required: [userId, name, createdAt]
      properties:
        userId: { type: string, format: uuid }
        name:
          type: string
          description: The display name, or the business name when blocked as a business.
        nameEn: { type: string }
        createdAt: { type: string, format: date-time }
    Notification:
      type: object
      required: [id, kind, title, body, url, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        url:
          type: string
          description: A dorobar:// link to the screen to open.
        threadId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
    ClientEventType:
      type: string
      enum: [authenticate, acknowledge, ping]
    ServerEventType:
      type: string
      enum: [ready, message, threadRead, notification, pong]
    ClientEvent:
      type: object
      description: A WebSocket frame from the app.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/ClientEventType' }
        token: { type: string, description: With authenticate. }
        notificationId:
          type: string
          format: uuid
          description: With acknowledge.
    ServerEvent:
      type: object
      description: A WebSocket frame from the server.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/ServerEventType' }
        message: { $ref: '#/components/schemas/Message' }
        threadId:
          type: string
          format: uuid
          description: With threadRead.
        notification: { $ref: '#/components/schemas/Notification' }
    ReasonInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 500 }
    ReportInput:
      allOf:
        - $ref: '#/components/schemas/ReasonInput'
        - type: object
          required: [targetType, targetId]
          properties:
            targetType: { $ref: '#/components/schemas/ReportTargetType' }
            targetId: { type: string, format: uuid }
    Report:
      type: object
      required: [id, targetType, targetId, reporterId, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reporterId: { type: string, format: uuid }
        reason: { type: string }
        createdAt: { type: string, format: date-time }
    ModerationSummary:
      type: object
      required: [registrationCount, claimCount, reportCount, correctionCount]
      properties:
        registrationCount: { type: integer }
        claimCount: { type: integer }
        reportCount: { type: integer, description: Reported targets. }
        correctionCount: { type: integer }
    ModerationMember:
      allOf:
        - $ref: '#/components/schemas/Member'
        - type: object
          required: [role, points, upheldReportCount, createdAt]
          properties:
            role: { $ref: '#/components/schemas/Role' }
            points: { type: integer }
            upheldReportCount:
              type: integer
              description: The member's contributions that were removed after a report.
            createdAt: { type: string, format: date-time }
            suspendedAt: { type: string, format: date-time }
            suspensionReason: { type: string }
    ModerationPlace:
      allOf:
        - $ref: '#/components/schemas/Place'
        - type: object
          required: [neighborhood, submittedAt, hasDuplicates]
          properties:
            neighborhood: { $ref: '#/components/schemas/Neighborhood' }
            submittedAt: { type: string, format: date-time }
            hasDuplicates:
              type: boolean
              description: Computed for pending places only.
    ModerationPlaceDetail:
      type: object
      required: [place, duplicates]
      properties:
        place: { $ref: '#/components/schemas/PlaceDetail' }
        owner: { $ref: '#/components/schemas/ModerationMember' }
        duplicates:
          type: array
          items: { $ref: '#/components/schemas/Place' }
    ModerationClaim:
      allOf:
        - $ref: '#/components/schemas/Claim'
        - type: object
          required: [claimant]
          properties:
            claimant: { $ref: '#/components/schemas/ModerationMember' }
    ModerationCorrection:
      allOf:
        - $ref: '#/components/schemas/Correction'
        - type: object
          required: [author]
          properties:
            author: { $ref: '#/components/schemas/ModerationMember' }
    ReportGroup:
      type: object
      required: [targetType, targetId, place, author, photos, reportCount, reports]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        place: { $ref: '#/components/schemas/Place' }
        author: { $ref: '#/components/schemas/ModerationMember' }
        text:
          type: string
          description: The reported review, reply or message.
        rating: { type: integer }
        photos:
          type: array
          items: { $ref: '#/components/schemas/Photo' }
        reportCount: { type: integer }
        reports:
          type: array
          items: { $ref: '#/components/schemas/Report' }
          description: The 20 oldest open reports.
    AuditAction:
      type: string
      enum:
        [
          placeApproved,
          placeRejected,
          placeHidden,
          placeRestored,
          placeEdited,
          claimApproved,
          claimRejected,
          correctionApplied,
          correctionRejected,
          reviewRemoved,
          photoRemoved,
          replyRemoved,
          messageRemoved,
          reportsDismissed,
          memberSuspended,
          memberReinstated,
        ]
    AuditEntry:
      type: object
      required: [id, action, moderatorName, targetId, targetName, createdAt]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/AuditAction' }
        moderatorName: { type: string }
        targetId: { type: string, format: uuid }
        targetName:
          type: string
          description: Name of the place or member concerned.
        reason: { type: string }
        createdAt: { type: string, format: date-time }
    CategoryList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Category' }
        nextCursor: { type: string, nullable: true }
    NeighborhoodList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Neighborhood' }
        nextCursor: { type: string, nullable: true }
    SearchResult:
      type: object
      required: [items, nextCursor, radiusMeters]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Place' }
        nextCursor: { type: string, nullable: true }
        radiusMeters:
          type: integer
          description: The radius that was applied.
        correctedQuery:
          type: string
          description: Present when q matched nothing and this spelling was searched instead.
    PopularPlaceList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PopularPlace' }
        nextCursor: { type: string, nullable: true }
    PlaceList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Place' }
        nextCursor: { type: string, nullable: true }
    ReviewList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Review' }
        nextCursor: { type: string, nullable: true }
    ReviewDetailList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ReviewDetail' }
        nextCursor: { type: string, nullable: true }
    PhotoList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Photo' }
        nextCursor: { type: string, nullable: true }
    DiaryEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DiaryEntry' }
        nextCursor: { type: string, nullable: true }
    FeedItemList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/FeedItem' }
        nextCursor: { type: string, nullable: true }
    Leaderboard:
      type: object
      required: [items, nextCursor, calendar, monthStart, remainingDayCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/LeaderboardEntry' }
        nextCursor: { type: string, nullable: true }
        ownEntry: { $ref: '#/components/schemas/LeaderboardEntry' }
        pointsToNextRank:
          type: integer
          description: Points that take the caller past the member ranked above.
        calendar: { $ref: '#/components/schemas/Calendar' }
        monthStart: { type: string, format: date }
        remainingDayCount:
          type: integer
          description: Days of the month after today.
    ClaimList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Claim' }
        nextCursor: { type: string, nullable: true }
    ThreadList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Thread' }
        nextCursor: { type: string, nullable: true }
    MessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Message' }
        nextCursor: { type: string, nullable: true }
    BlockList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Block' }
        nextCursor: { type: string, nullable: true }
    ModerationPlaceList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ModerationPlace' }
        nextCursor: { type: string, nullable: true }
    ModerationClaimList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ModerationClaim' }
        nextCursor: { type: string, nullable: true }
    ModerationCorrectionList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ModerationCorrection' }
        nextCursor: { type: string, nullable: true }
    ReportGroupList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ReportGroup' }
        nextCursor: { type: string, nullable: true }
    ModerationMemberList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ModerationMember' }
        nextCursor: { type: string, nullable: true }
    AuditEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AuditEntry' }
        nextCursor: { type: string, nullable: true }
