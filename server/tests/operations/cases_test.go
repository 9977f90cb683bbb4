package operations_test

import (
	"net/http"
	"net/url"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

// statuses holds the expected status for a visitor, the member, another business's owner, the owner and a moderator.
type statuses [len(roleNames)]int

type operationCase struct {
	statuses statuses
	// For a list, each call of prepareInput adds an item.
	prepareInput inputFunc
}

// operationCases has one row per operationId.
var operationCases = map[string]operationCase{
	// Service
	"getLiveness":       {statuses{200, 200, 200, 200, 200}, useNoInput},
	"getReadiness":      {statuses{200, 200, 200, 200, 200}, useNoInput},
	"checkReachability": {statuses{204, 204, 204, 204, 204}, useNoInput},
	"getAppConfig":      {statuses{200, 200, 200, 200, 200}, useNoInput},

	// Directory
	"listCategories":  {statuses{200, 200, 200, 200, 200}, useNoInput},
	"getNeighborhood": {statuses{200, 200, 200, 200, 200}, useID(fixture.getNeighborhoodID)},
	"getPlace":        {statuses{200, 200, 200, 200, 200}, useID(fixture.getBusinessID)},
	"listNeighborhoods": {statuses{200, 200, 200, 200, 200}, func(f fixture) input {
		f.CreateNeighborhood(model.Neighborhood{Name: "Tajrish", Center: testutil.MoveNorth(5000)})
		return input{}
	}},
	"getCoverage": {statuses{200, 200, 200, 200, 200}, func(fixture) input {
		return input{query: buildPositionQuery(testutil.Origin)}
	}},
	"searchPlaces": {statuses{200, 200, 200, 200, 200}, func(f fixture) input {
		f.CreatePlace(model.Place{}, model.MenuItem{Name: "Tahchin"})
		return input{query: buildTextQuery("q", "tahchin")}
	}},
	"listPopularPlaces": {statuses{200, 200, 200, 200, 200}, func(f fixture) input {
		// The list is short, so its places are far from those of the other rows.
		location := testutil.MoveNorth(100_000)
		f.member.CreateReview(f.CreatePlace(model.Place{Location: location}).ID, 4)
		return input{query: buildPositionQuery(location)}
	}},
	"getMapPins": {statuses{200, 200, 200, 200, 200}, func(fixture) input {
		return input{query: buildMapQuery(url.Values{"zoom": {"12"}})}
	}},
	"listMapPlaces": {statuses{200, 200, 200, 200, 200}, func(f fixture) input {
		f.createUnownedPlace()
		return input{query: buildMapQuery(buildPositionQuery(testutil.Origin))}
	}},

	// Authentication
	"signOut": {statuses{401, 204, 204, 204, 204}, useNoInput},
	"requestCode": {statuses{202, 202, 202, 202, 202}, func(f fixture) input {
		return input{body: testutil.JSON{"email": f.member.User.Email}}
	}},
	"verifyCode": {statuses{200, 200, 200, 200, 200}, func(f fixture) input {
		return input{body: testutil.JSON{"email": f.member.User.Email, "code": f.Visitor.RequestCode(f.member.User.Email)}}
	}},

	// Account
	"getAccount":      {statuses{401, 200, 200, 200, 200}, useNoInput},
	"updateAccount":   {statuses{401, 200, 200, 200, 200}, useBody(testutil.JSON{"displayName": "Sara"})},
	"deleteAccount":   {statuses{401, 204, 204, 204, 204}, useNoInput},
	"getUserStats":    {statuses{401, 200, 200, 200, 200}, useNoInput},
	"exportAccount":   {statuses{401, 200, 200, 200, 200}, useNoInput},
	"savePlace":       {statuses{401, 204, 204, 204, 204}, useID(fixture.getBusinessID)},
	"unsavePlace":     {statuses{401, 204, 204, 204, 204}, useID(fixture.createSavedPlace)},
	"listSavedPlaces": {statuses{401, 200, 200, 200, 200}, addListItem(fixture.createSavedPlace)},
	"setAvatar": {statuses{401, 200, 200, 200, 200}, func(f fixture) input {
		return input{file: testutil.EncodeJPEG(f.t, 8, 8)}
	}},
	"deleteAvatar": {statuses{401, 200, 200, 200, 200}, func(f fixture) input {
		f.member.SendFile(http.MethodPut, "/me/avatar", testutil.EncodeJPEG(f.t, 8, 8), nil).RequireStatus(http.StatusOK)
		return input{}
	}},

	// Reviews
	"getReview":     {statuses{200, 200, 200, 200, 200}, useID(fixture.createReview)},
	"updateReview":  {statuses{401, 200, 403, 403, 403}, useIDAndBody(fixture.createReview, reviewBody)},
	"deleteReview":  {statuses{401, 204, 403, 403, 403}, useID(fixture.createReview)},
	"replyToReview": {statuses{401, 403, 403, 200, 403}, useIDAndBody(fixture.createReview, testutil.JSON{"text": "Thank you"})},
	"deleteReply":   {statuses{401, 403, 403, 204, 403}, useID(fixture.createAnsweredReview)},
	"createReview": {statuses{401, 201, 201, 422, 201}, func(f fixture) input {
		return input{body: testutil.JSON{"placeId": f.business.ID, "rating": 5, "text": testutil.ReviewText}}
	}},
	"listPlaceReviews": {statuses{200, 200, 200, 200, 200}, func(f fixture) input {
		createReviewWithPhoto(f.CreateMember(), f.business)
		return input{id: f.getBusinessID(), query: url.Values{"filter": {"lowest"}}}
	}},
	"listOwnReviews": {statuses{401, 200, 200, 200, 200}, func(f fixture) input {
		createReviewWithPhoto(f.member, f.CreatePlace(model.Place{}))
		return input{}
	}},

	// Photos
	"deletePhoto": {statuses{401, 204, 403, 403, 403}, useID(fixture.createPhoto)},
	"uploadPhoto": {statuses{401, 201, 403, 403, 403}, func(f fixture) input {
		return input{file: testutil.EncodeJPEG(f.t, 8, 8), fields: map[string]string{"placeId": f.getBusinessID(), "reviewId": f.createReview()}}
	}},
	"listPlacePhotos": {statuses{200, 200, 200, 200, 200}, func(f fixture) input {
		f.owner.UploadPhoto(f.business.ID, nil)
		return input{id: f.getBusinessID()}
	}},
	"getMedia": {statuses{200, 200, 200, 200, 200}, func(f fixture) input {
		return input{id: f.owner.UploadPhoto(f.business.ID, nil).StorageKey}
	}},

	// Check-ins
	"updateCheckIn": {statuses{401, 200, 404, 404, 404}, useIDAndBody(fixture.createCheckIn, testutil.JSON{"isShared": true})},
	"deleteCheckIn": {statuses{401, 204, 404, 404, 404}, useID(fixture.createCheckIn)},
	"createCheckIn": {statuses{401, 201, 201, 201, 201}, func(f fixture) input {
		return input{body: testutil.JSON{"placeId": f.business.ID, "lat": f.business.Location.Lat, "lng": f.business.Location.Lng}}
	}},
	"listDiary": {statuses{401, 200, 200, 200, 200}, func(f fixture) input {
		f.member.CreateCheckIn(f.CreatePlace(model.Place{}))
		return input{}
	}},

	// Community
	"createCorrection": {statuses{401, 201, 201, 201, 201}, useIDAndBody(fixture.getBusinessID, correctionBody)},
	"createReport": {statuses{401, 422, 201, 201, 201}, func(f fixture) input {
		return input{body: buildReportBody(f.createReview())}
	}},
	"getFeed": {statuses{200, 200, 200, 200, 200}, func(f fixture) input {
		createReviewWithPhoto(f.CreateMember(), f.CreatePlace(model.Place{}))
		return input{id: f.getNeighborhoodID()}
	}},
	"getLeaderboard": {statuses{200, 200, 200, 200, 200}, func(f fixture) input {
		f.CreateMember().CreateCheckIn(f.business)
		return input{id: f.getNeighborhoodID()}
	}},

	// Businesses
	"registerBusiness": {statuses{401, 201, 201, 201, 201}, useBody(businessBody)},
	"createClaim":      {statuses{401, 201, 201, 201, 201}, useIDAndBody(fixture.createUnownedPlace, claimBody)},
	"listOwnClaims":    {statuses{401, 200, 200, 200, 200}, addListItem(fixture.createClaim)},
	"getBusinessStats": {statuses{401, 403, 403, 200, 403}, useID(fixture.getBusinessID)},
	"updateBusiness":   {statuses{401, 403, 403, 200, 403}, useIDAndBody(fixture.getBusinessID, businessBody)},
	"replaceMenu":      {statuses{401, 403, 403, 200, 403}, useIDAndBody(fixture.getBusinessID, testutil.JSON{"menuItems": menuItems})},
	"setClosure":       {statuses{401, 403, 403, 200, 403}, useIDAndBody(fixture.getBusinessID, testutil.JSON{"reopensOn": "2027-02-01"})},
	"deleteClosure":    {statuses{401, 403, 403, 200, 403}, useID(fixture.createClosedBusiness)},
	"setCover": {statuses{401, 403, 403, 200, 403}, func(f fixture) input {
		return input{id: f.getBusinessID(), body: testutil.JSON{"photoId": f.createPhoto()}}
	}},
	"listOwnBusinesses": {statuses{401, 200, 200, 200, 200}, func(f fixture) input {
		f.CreatePlace(model.Place{OwnerID: &f.member.User.ID})
		return input{}
	}},
	"listSimilarPlaces": {statuses{200, 200, 200, 200, 200}, func(f fixture) input {
		return input{query: buildTextQuery("name", f.CreatePlace(model.Place{Name: "Narenj"}).Name)}
	}},

	// Messages
	"getThread":        {statuses{401, 200, 404, 200, 404}, useID(fixture.createThread)},
	"listMessages":     {statuses{401, 200, 404, 200, 404}, useID(fixture.createThread)},
	"sendMessage":      {statuses{401, 201, 404, 201, 404}, useIDAndBody(fixture.createThread, messageBody)},
	"markThreadRead":   {statuses{401, 204, 404, 204, 404}, useID(fixture.createAnsweredThread)},
	"blockThread":      {statuses{401, 204, 404, 204, 404}, useID(fixture.createThread)},
	"unblockThread":    {statuses{401, 204, 404, 204, 404}, useID(fixture.createBlockedThread)},
	"getUnreadSummary": {statuses{401, 200, 200, 200, 200}, useNoInput},
	"blockUser":        {statuses{401, 204, 204, 204, 204}, useID(fixture.createOtherMember)},
	"unblockUser":      {statuses{401, 204, 204, 204, 204}, useID(fixture.createBlockedMember)},
	"listBlocks":       {statuses{401, 200, 200, 200, 200}, addListItem(fixture.createBlockedMember)},
	"openThread": {statuses{401, 201, 201, 422, 201}, func(f fixture) input {
		return input{body: testutil.JSON{"placeId": f.business.ID}}
	}},
	"listThreads": {statuses{401, 200, 200, 200, 200}, func(f fixture) input {
		f.sendMessage(f.CreatePlace(model.Place{OwnerID: &f.owner.User.ID}))
		return input{}
	}},
	// A visitor's socket receives nothing until its first frame authenticates it.
	"connectSocket": {statuses{101, 101, 101, 101, 101}, func(fixture) input {
		return input{header: socketHandshakeHeader}
	}},

	// Moderation
	"getModerationSummary": {statuses{401, 403, 403, 403, 200}, useNoInput},
	"listRegistrations":    {statuses{401, 403, 403, 403, 200}, addListItem(fixture.createPendingBusiness)},
	"searchModerationPlaces": {statuses{401, 403, 403, 403, 200}, func(f fixture) input {
		f.createPendingBusiness()
		return input{query: url.Values{"status": {"pending"}}}
	}},
	"getModerationPlace": {statuses{401, 403, 403, 403, 200}, useID(fixture.getBusinessID)},
	"editPlace":          {statuses{401, 403, 403, 403, 200}, useIDAndBody(fixture.getBusinessID, businessBody)},
	"approvePlace":       {statuses{401, 403, 403, 403, 200}, useID(fixture.createPendingBusiness)},
	"rejectPlace":        {statuses{401, 403, 403, 403, 200}, useIDAndBody(fixture.createPendingBusiness, reasonBody)},
	"hidePlace":          {statuses{401, 403, 403, 403, 200}, useIDAndBody(fixture.getBusinessID, reasonBody)},
	"restorePlace":       {statuses{401, 403, 403, 403, 200}, useID(fixture.createHiddenBusiness)},
	"listClaims":         {statuses{401, 403, 403, 403, 200}, addListItem(fixture.createClaim)},
	"approveClaim":       {statuses{401, 403, 403, 403, 204}, useID(fixture.createClaim)},
	"rejectClaim":        {statuses{401, 403, 403, 403, 204}, useIDAndBody(fixture.createClaim, reasonBody)},
	"listCorrections":    {statuses{401, 403, 403, 403, 200}, addListItem(fixture.createCorrection)},
	"applyCorrection":    {statuses{401, 403, 403, 403, 204}, useID(fixture.createCorrection)},
	"rejectCorrection":   {statuses{401, 403, 403, 403, 204}, useIDAndBody(fixture.createCorrection, reasonBody)},
	"listReports":        {statuses{401, 403, 403, 403, 200}, addListItem(fixture.createReportedReview)},
	"removeReview":       {statuses{401, 403, 403, 403, 204}, useIDAndBody(fixture.createReview, reasonBody)},
	"removePhoto":        {statuses{401, 403, 403, 403, 204}, useIDAndBody(fixture.createPhoto, reasonBody)},
	"removeReply":        {statuses{401, 403, 403, 403, 204}, useIDAndBody(fixture.createAnsweredReview, reasonBody)},
	"removeMessage":      {statuses{401, 403, 403, 403, 204}, useIDAndBody(fixture.createMessage, reasonBody)},
	"searchMembers":      {statuses{401, 403, 403, 403, 200}, addListItem(fixture.createOtherMember)},
	"suspendMember":      {statuses{401, 403, 403, 403, 200}, useIDAndBody(fixture.createOtherMember, reasonBody)},
	"reinstateMember":    {statuses{401, 403, 403, 403, 200}, useID(fixture.createSuspendedMember)},
	"dismissReports": {statuses{401, 403, 403, 403, 204}, func(f fixture) input {
		return input{body: buildReportBody(f.createReportedReview())}
	}},
	"listAuditEntries": {statuses{401, 403, 403, 403, 200}, func(f fixture) input {
		f.moderator.Post("/moderation/places/"+f.createPendingBusiness()+"/approve", nil).RequireStatus(http.StatusOK)
		return input{}
	}},
}
