openapi: 3.0.3
info:
  title: Plenum API
  version: 0.1.0
paths:
  /account:
    delete:
      operationId: account_destroy
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /assignments:
    get:
      operationId: assignments_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - assignments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssignmentList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /attachments:
    post:
      operationId: attachments_create
      tags:
      - attachments
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AttachmentUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /attachments/{id}:
    get:
      operationId: attachments_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /attachments/{id}/thumbnail:
    get:
      operationId: attachments_thumbnail_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/start:
    post:
      operationId: auth_start_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInStartRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInChallenge'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/verify:
    post:
      operationId: auth_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInVerifyRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /checklist-templates/{id}:
    get:
      operationId: checklist_templates_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklist-templates
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistTemplate'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /customer-names:
    get:
      operationId: customer_names_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - customer-names
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCustomerNameList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /customers:
    get:
      operationId: customers_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
          maxLength: 200
      tags:
      - customers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCustomerListItemList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: customers_create
      tags:
      - customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomerCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Customer'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /customers/{id}:
    get:
      operationId: customers_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Customer'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: customers_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCustomerUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Customer'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /customers/{id}/contacts:
    post:
      operationId: customers_contacts_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactWriteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /customers/{id}/contacts/{contact_id}:
    patch:
      operationId: customers_contacts_partial_update
      parameters:
      - in: path
        name: contactId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedContactWriteRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: customers_contacts_destroy
      parameters:
      - in: path
        name: contactId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /customers/{id}/sites:
    post:
      operationId: customers_sites_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomerSiteCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /customers/{id}/sites/{site_id}:
    patch:
      operationId: customers_sites_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: siteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCustomerSiteUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /dashboard:
    get:
      operationId: dashboard_retrieve
      description: Return the figures of the caller's role. A status without rows
        is omitted.
      tags:
      - dashboard
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /dealer:
    get:
      operationId: dealer_retrieve
      tags:
      - dealer
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dealer'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /dealer/logo:
    get:
      operationId: dealer_logo_retrieve
      tags:
      - dealer
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /engineers:
    get:
      operationId: engineers_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: day
        schema:
          type: string
          format: date
        description: jobCount covers this day's jobs that are not cancelled; by default,
          open jobs.
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - engineers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEngineerList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /enquiries:
    get:
      operationId: enquiries_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isRecentlyClosed
        schema:
          type: boolean
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
          maxLength: 200
      - in: query
        name: status
        schema:
          type: string
          enum:
          - lost
          - negotiating
          - new
          - quoted
          - won
      tags:
      - enquiries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEnquiryListItemList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /enquiries/{id}:
    get:
      operationId: enquiries_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - enquiries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enquiry'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /enquiries/{id}/reopen:
    post:
      operationId: enquiries_reopen_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - enquiries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enquiry'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enquiry'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /enquiries/{id}/status:
    post:
      operationId: enquiries_status_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - enquiries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnquiryStatusInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enquiry'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /enquiries/status-counts:
    get:
      operationId: enquiries_status_counts_list
      parameters:
      - in: query
        name: isRecentlyClosed
        schema:
          type: boolean
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
          maxLength: 200
      - in: query
        name: status
        schema:
          type: string
          enum:
          - lost
          - negotiating
          - new
          - quoted
          - won
      tags:
      - enquiries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/EnquiryStatusCount'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /equipment:
    get:
      operationId: equipment_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: customerId
        schema:
          type: string
          format: uuid
      - in: query
        name: isDueSoon
        schema:
          type: boolean
        description: Overdue or due within 30 days; not decommissioned.
      - in: query
        name: isServiceable
        schema:
          type: boolean
        description: Not decommissioned.
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
          maxLength: 200
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          enum:
          - decommissioned
          - down
          - running
          - under_service
      tags:
      - equipment
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEquipmentListItemList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: equipment_create
      tags:
      - equipment
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EquipmentCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Equipment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Equipment'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /equipment/{id}:
    get:
      operationId: equipment_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Equipment'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: equipment_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEquipmentUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Equipment'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /equipment/{id}/correct-hours:
    post:
      operationId: equipment_correct_hours_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HoursCorrectionCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Equipment'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /equipment/{id}/decommission:
    post:
      operationId: equipment_decommission_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Equipment'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /equipment/{id}/hours-corrections:
    get:
      operationId: equipment_hours_corrections_list
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/HoursCorrection'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /equipment/{id}/hours-forecast:
    get:
      operationId: equipment_hours_forecast_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HoursForecast'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /equipment/{id}/recommission:
    post:
      operationId: equipment_recommission_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Equipment'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /equipment/{id}/trends:
    get:
      operationId: equipment_trends_list
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Trend'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /equipment/status-counts:
    get:
      operationId: equipment_status_counts_list
      parameters:
      - in: query
        name: customerId
        schema:
          type: string
          format: uuid
      - in: query
        name: isDueSoon
        schema:
          type: boolean
        description: Overdue or due within 30 days; not decommissioned.
      - in: query
        name: isServiceable
        schema:
          type: boolean
        description: Not decommissioned.
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
          maxLength: 200
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          enum:
          - decommissioned
          - down
          - running
          - under_service
      tags:
      - equipment
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/EquipmentStatusCount'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /jobs:
    get:
      operationId: jobs_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: engineerId
        schema:
          type: string
          format: uuid
      - in: query
        name: equipmentId
        schema:
          type: string
          format: uuid
      - in: query
        name: followUpReportId
        schema:
          type: string
          format: uuid
      - in: query
        name: group
        schema:
          type: string
          enum:
          - assigned
          - cancelled
          - in_progress
          - open
          - submitted
          - unassigned
        description: |+
          Open groups are listed earliest first; all other lists latest first.

      - in: query
        name: isRecent
        schema:
          type: boolean
        description: Open, or closed in the last 30 days.
      - name: search
        required: false
        in: query
        description: A job number, or parts of a serial number, model or customer
          name.
        schema:
          type: string
          maxLength: 200
      - in: query
        name: sourceQueryId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          enum:
          - assigned
          - cancelled
          - in_progress
          - submitted
      tags:
      - jobs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJobListItemList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: jobs_create
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /jobs/{id}:
    get:
      operationId: jobs_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /jobs/{id}/assign:
    post:
      operationId: jobs_assign_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobAssignRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /jobs/{id}/cancel:
    post:
      operationId: jobs_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobChangeRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /jobs/{id}/reschedule:
    post:
      operationId: jobs_reschedule_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobRescheduleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /jobs/group-counts:
    get:
      operationId: jobs_group_counts_list
      description: Count open jobs and jobs closed in the last 30 days.
      parameters:
      - in: query
        name: engineerId
        schema:
          type: string
          format: uuid
      - in: query
        name: equipmentId
        schema:
          type: string
          format: uuid
      - in: query
        name: followUpReportId
        schema:
          type: string
          format: uuid
      - in: query
        name: group
        schema:
          type: string
          enum:
          - assigned
          - cancelled
          - in_progress
          - open
          - submitted
          - unassigned
        description: |+
          Open groups are listed earliest first; all other lists latest first.

      - in: query
        name: isRecent
        schema:
          type: boolean
        description: Open, or closed in the last 30 days.
      - name: search
        required: false
        in: query
        description: A job number, or parts of a serial number, model or customer
          name.
        schema:
          type: string
          maxLength: 200
      - in: query
        name: sourceQueryId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          enum:
          - assigned
          - cancelled
          - in_progress
          - submitted
      tags:
      - jobs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/JobGroupCount'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /meetings:
    get:
      operationId: meetings_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - meetings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMeetingList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: meetings_create
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeetingCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /meetings/{id}:
    get:
      operationId: meetings_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: meetings_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /meetings/{id}/enquiries:
    post:
      operationId: meetings_enquiries_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnquiryInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enquiry'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enquiry'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notification-settings:
    put:
      operationId: notification_settings_update
      tags:
      - notification-settings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationSettingsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications:
    get:
      operationId: notifications_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications/{id}:
    get:
      operationId: notifications_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications/{id}/read:
    post:
      operationId: notifications_read_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications/read-all:
    post:
      operationId: notifications_read_all_create
      description: 'Mark the caller''s notifications as read: all, or all about one
        subject.'
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationsReadRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications/unread-count:
    get:
      operationId: notifications_unread_count_retrieve
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /onboarding:
    get:
      operationId: onboarding_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isLinked
        schema:
          type: boolean
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - onboarding
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedApplicantList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /onboarding/{id}:
    get:
      operationId: onboarding_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - onboarding
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Applicant'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /onboarding/{id}/approve:
    post:
      operationId: onboarding_approve_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - onboarding
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApprovalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Applicant'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /onboarding/{id}/approve-new-customer:
    post:
      operationId: onboarding_approve_new_customer_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - onboarding
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomerCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Applicant'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /onboarding/{id}/confirm:
    post:
      operationId: onboarding_confirm_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - onboarding
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Applicant'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /onboarding/{id}/reject:
    post:
      operationId: onboarding_reject_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - onboarding
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Applicant'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /onboarding/{id}/unlink:
    post:
      operationId: onboarding_unlink_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - onboarding
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Applicant'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /onboarding/counts:
    get:
      operationId: onboarding_counts_retrieve
      parameters:
      - in: query
        name: isLinked
        schema:
          type: boolean
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - onboarding
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicantCounts'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /parameter-templates/{id}:
    get:
      operationId: parameter_templates_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - parameter-templates
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ParameterTemplate'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /planning/dismissals:
    get:
      operationId: planning_dismissals_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
          maxLength: 200
      tags:
      - planning
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDismissalList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: planning_dismissals_create
      tags:
      - planning
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DismissalCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dismissal'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dismissal'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /planning/due-sites:
    get:
      operationId: planning_due_sites_list
      description: Sites with their overdue and due equipment that has no open preventive
        job.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isOverdue
        schema:
          type: boolean
          default: false
        description: Only equipment whose service date has passed.
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
          maxLength: 200
      tags:
      - planning
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDueSiteList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /planning/findings:
    get:
      operationId: planning_findings_list
      description: Equipment that needs attention, most severe first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
          maxLength: 200
      tags:
      - planning
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFindingsList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /planning/job-batches:
    post:
      operationId: planning_job_batches_create
      description: Create a preventive job for each due unit. A repeated request creates
        none.
      tags:
      - planning
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobBatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobBatchResult'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobBatchResult'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products:
    get:
      operationId: products_list
      parameters:
      - in: query
        name: category
        schema:
          type: string
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProductList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products/{id}:
    get:
      operationId: products_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products/{id}/photo:
    get:
      operationId: products_photo_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products/categories:
    get:
      operationId: products_categories_list
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ProductCategory'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /profile:
    put:
      operationId: profile_update
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /queries:
    get:
      operationId: queries_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: equipmentId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
          maxLength: 200
      - in: query
        name: status
        schema:
          type: string
          enum:
          - answered
          - closed
          - open
      tags:
      - queries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedQuerySummaryList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: queries_create
      tags:
      - queries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QueryCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Query'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Query'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /queries/{id}:
    get:
      operationId: queries_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Query'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: queries_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queries
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /queries/{id}/close:
    post:
      operationId: queries_close_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Query'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /queries/{id}/messages:
    post:
      operationId: queries_messages_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QueryReplyRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Query'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Query'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /queries/status-counts:
    get:
      operationId: queries_status_counts_list
      parameters:
      - in: query
        name: equipmentId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
          maxLength: 200
      - in: query
        name: status
        schema:
          type: string
          enum:
          - answered
          - closed
          - open
      tags:
      - queries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/QueryStatusCount'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports:
    get:
      operationId: reports_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: equipmentId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
          maxLength: 200
      - in: query
        name: weekStart
        schema:
          type: string
          format: date
        description: Submitted on this day or on the six days after it.
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReportSummaryList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: reports_create
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportStartRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportState'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportState'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/{id}:
    get:
      operationId: reports_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceReport'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: reports_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/{id}/pdf:
    get:
      operationId: reports_pdf_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/{id}/submit:
    post:
      operationId: reports_submit_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportSubmitRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceReport'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites:
    get:
      operationId: sites_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: customerId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
          maxLength: 200
      tags:
      - sites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSiteList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites/{id}:
    get:
      operationId: sites_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    Applicant:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        authSubject:
          oneOf:
          - type: string
            format: email
          - type: string
            maxLength: 0
          readOnly: true
          title: Sign-in email
        name:
          type: string
          readOnly: true
        mobile:
          type: string
          readOnly: true
        companyName:
          type: string
          readOnly: true
        email:
          oneOf:
          - type: string
            format: email
          - type: string
            maxLength: 0
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        customerId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        customerName:
          type: string
          readOnly: true
          nullable: true
        isLinkConfirmed:
          type: boolean
          readOnly: true
        onboardingStatus:
          allOf:
          - $ref: '#/components/schemas/OnboardingStatus'
          readOnly: true
        rejectReason:
          type: string
          readOnly: true
        isEmailEnabled:
          type: boolean
          readOnly: true
        timeZone:
          type: string
          description: The dealer's IANA time zone, in which the app shows every date.
          readOnly: true
        phoneRegion:
          type: string
          description: The ISO 3166 country of mobile numbers that are typed without
            a country code.
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        requestedAt:
          type: string
          format: date-time
          readOnly: true
        contact:
          allOf:
          - $ref: '#/components/schemas/Contact'
          readOnly: true
          nullable: true
        contactMatches:
          type: array
          items:
            $ref: '#/components/schemas/ContactMatch'
          readOnly: true
        similarCustomers:
          type: array
          items:
            $ref: '#/components/schemas/CustomerName'
          readOnly: true
      required:
      - authSubject
      - companyName
      - contact
      - contactMatches
      - createdAt
      - customerId
      - customerName
      - email
      - id
      - isEmailEnabled
      - isLinkConfirmed
      - mobile
      - name
      - onboardingStatus
      - phoneRegion
      - rejectReason
      - requestedAt
      - role
      - similarCustomers
      - timeZone
    ApplicantCounts:
      type: object
      properties:
        approvalCount:
          type: integer
        confirmationCount:
          type: integer
      required:
      - approvalCount
      - confirmationCount
    ApprovalRequest:
      type: object
      properties:
        customerId:
          type: string
          format: uuid
      required:
      - customerId
    Assignment:
      type: object
      description: An open job with everything that its engineer needs to file the
        report offline.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/JobType'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          readOnly: true
        scheduledAt:
          type: string
          format: date-time
          readOnly: true
        description:
          type: string
          readOnly: true
        equipment:
          $ref: '#/components/schemas/EquipmentSummary'
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
        parameterTemplate:
          $ref: '#/components/schemas/ParameterTemplate'
        checklistTemplate:
          $ref: '#/components/schemas/ChecklistTemplate'
        previousReport:
          allOf:
          - $ref: '#/components/schemas/PreviousReport'
          readOnly: true
          nullable: true
        complaint:
          allOf:
          - $ref: '#/components/schemas/Complaint'
          nullable: true
      required:
      - checklistTemplate
      - complaint
      - contacts
      - description
      - equipment
      - id
      - number
      - parameterTemplate
      - previousReport
      - scheduledAt
      - status
      - type
    Attachment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        parentType:
          allOf:
          - $ref: '#/components/schemas/AttachmentParentType'
          readOnly: true
        parentId:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/AttachmentKind'
          readOnly: true
        fileKey:
          type: string
          readOnly: true
        mime:
          type: string
          readOnly: true
        sizeBytes:
          type: integer
          readOnly: true
        caption:
          type: string
          readOnly: true
      required:
      - caption
      - fileKey
      - id
      - kind
      - mime
      - parentId
      - parentType
      - sizeBytes
    AttachmentKind:
      enum:
      - photo
      - document
      - signature
      type: string
    AttachmentParentType:
      enum:
      - report
      - query
      type: string
    AttachmentUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        parentType:
          $ref: '#/components/schemas/AttachmentParentType'
        parentId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/AttachmentKind'
        file:
          type: string
          format: binary
      required:
      - file
      - id
      - kind
      - parentId
      - parentType
    CaptionInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        caption:
          type: string
          default: ''
          maxLength: 200
      required:
      - id
    ChecklistEntry:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        result:
          $ref: '#/components/schemas/ChecklistResult'
        comment:
          type: string
      required:
      - comment
      - key
      - label
      - result
    ChecklistInputRequest:
      type: object
      properties:
        key:
          type: string
          minLength: 1
          maxLength: 100
        result:
          allOf:
          - $ref: '#/components/schemas/ChecklistResult'
          nullable: true
        comment:
          type: string
          default: ''
          maxLength: 1000
      required:
      - key
      - result
    ChecklistResult:
      enum:
      - ok
      - attention
      - failed
      - na
      type: string
    ChecklistTemplate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/TemplateItem'
      required:
      - id
      - items
    Complaint:
      type: object
      description: The query that a job was created from.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        subject:
          type: string
          readOnly: true
        isUrgent:
          type: boolean
          readOnly: true
        messages:
          type: array
          items:
            $ref: '#/components/schemas/QueryMessage'
      required:
      - id
      - isUrgent
      - messages
      - subject
    Contact:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        customerId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        mobile:
          type: string
          readOnly: true
        role:
          type: string
          readOnly: true
        email:
          oneOf:
          - type: string
            format: email
          - type: string
            maxLength: 0
          readOnly: true
      required:
      - customerId
      - email
      - id
      - mobile
      - name
      - role
    ContactMatch:
      type: object
      properties:
        customerId:
          type: string
          format: uuid
        companyName:
          type: string
        name:
          type: string
        mobile:
          type: string
        email:
          type: string
        isClaimed:
          type: boolean
          description: Another account is linked as this contact.
      required:
      - companyName
      - customerId
      - email
      - isClaimed
      - mobile
      - name
    ContactWriteRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        mobile:
          type: string
          minLength: 1
        role:
          type: string
          nullable: true
          default: ''
          maxLength: 80
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
      required:
      - mobile
      - name
    CoordinatorFigures:
      type: object
      properties:
        role:
          type: string
          pattern: ^coordinator$
        enquiriesByStatus:
          type: array
          items:
            $ref: '#/components/schemas/EnquiryStatusCount'
        recentlyClosedByStatus:
          type: array
          items:
            $ref: '#/components/schemas/EnquiryStatusCount'
          description: Enquiries won or lost in the last 90 days.
        openQueryCount:
          type: integer
        jobsByGroup:
          type: array
          items:
            $ref: '#/components/schemas/JobGroupCount'
          description: Open jobs, and jobs closed in the last 30 days.
        reportsByWeek:
          type: array
          items:
            $ref: '#/components/schemas/WeekCount'
          description: Eight weeks, oldest first.
        equipmentByStatus:
          type: array
          items:
            $ref: '#/components/schemas/EquipmentStatusCount'
      required:
      - enquiriesByStatus
      - equipmentByStatus
      - jobsByGroup
      - openQueryCount
      - recentlyClosedByStatus
      - reportsByWeek
      - role
    Customer:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyName:
          type: string
          readOnly: true
        taxId:
          type: string
          readOnly: true
        verified:
          type: boolean
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        sites:
          type: array
          items:
            $ref: '#/components/schemas/Site'
          readOnly: true
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
          readOnly: true
        users:
          type: array
          items:
            $ref: '#/components/schemas/LinkedUser'
          readOnly: true
      required:
      - companyName
      - contacts
      - createdAt
      - createdBy
      - id
      - sites
      - taxId
      - users
      - verified
    CustomerCreateRequest:
      type: object
      properties:
        companyName:
          type: string
          minLength: 1
          maxLength: 200
        taxId:
          type: string
          nullable: true
          default: ''
          maxLength: 40
        id:
          type: string
          format: uuid
        sites:
          type: array
          items:
            $ref: '#/components/schemas/CustomerSiteCreateRequest'
          maxItems: 50
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/ContactWriteRequest'
          maxItems: 50
      required:
      - companyName
      - contacts
      - sites
    CustomerFigures:
      type: object
      properties:
        role:
          type: string
          pattern: ^customer$
        equipmentByStatus:
          type: array
          items:
            $ref: '#/components/schemas/EquipmentStatusCount'
        dueSoonCount:
          type: integer
          description: Overdue or due within 30 days.
        nextDueEquipment:
          type: array
          items:
            $ref: '#/components/schemas/EquipmentListItem'
          description: The three earliest of the equipment in dueSoonCount.
        latestReports:
          type: array
          items:
            $ref: '#/components/schemas/ReportSummary'
          description: The five newest. Empty until the caller's link is confirmed.
      required:
      - dueSoonCount
      - equipmentByStatus
      - latestReports
      - nextDueEquipment
      - role
    CustomerListItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyName:
          type: string
          readOnly: true
        taxId:
          type: string
          readOnly: true
        verified:
          type: boolean
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        sites:
          type: array
          items:
            $ref: '#/components/schemas/Site'
          readOnly: true
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
          readOnly: true
      required:
      - companyName
      - contacts
      - createdAt
      - createdBy
      - id
      - sites
      - taxId
      - verified
    CustomerName:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyName:
          type: string
          readOnly: true
      required:
      - companyName
      - id
    CustomerSiteCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
          minLength: 1
          maxLength: 120
        address:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - address
      - label
    Dashboard:
      oneOf:
      - $ref: '#/components/schemas/CustomerFigures'
      - $ref: '#/components/schemas/CoordinatorFigures'
      - $ref: '#/components/schemas/SalesFigures'
      discriminator:
        propertyName: role
        mapping:
          customer: '#/components/schemas/CustomerFigures'
          coordinator: '#/components/schemas/CoordinatorFigures'
          sales_engineer: '#/components/schemas/SalesFigures'
    Dealer:
      type: object
      properties:
        name:
          type: string
          readOnly: true
        logoUrl:
          type: string
          nullable: true
          description: Path relative to the API address. It changes when the logo
            is replaced.
          readOnly: true
        address:
          type: string
          readOnly: true
        helpline:
          type: string
          readOnly: true
      required:
      - address
      - helpline
      - logoUrl
      - name
    Dismissal:
      type: object
      properties:
        id:
          type: string
          format: uuid
        equipment:
          $ref: '#/components/schemas/EquipmentSummary'
        downSince:
          type: string
          format: date-time
          nullable: true
        reportId:
          type: string
          format: uuid
          nullable: true
        reportedAt:
          type: string
          format: date-time
          nullable: true
        failedItems:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistEntry'
        flaggedReadings:
          type: array
          items:
            $ref: '#/components/schemas/FlaggedReading'
        note:
          type: string
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - authorName
      - createdAt
      - downSince
      - equipment
      - failedItems
      - flaggedReadings
      - id
      - note
      - reportId
      - reportedAt
    DismissalCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        equipmentId:
          type: string
          format: uuid
        reportId:
          type: string
          format: uuid
          nullable: true
          description: As listed. A stale value gets 409.
        downSince:
          type: string
          format: date-time
          nullable: true
          description: As listed. A stale value gets 409.
        note:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - downSince
      - equipmentId
      - note
      - reportId
    Drift:
      enum:
      - rising
      - falling
      type: string
    DueEquipment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        serialNo:
          type: string
          readOnly: true
          title: Serial number
        status:
          allOf:
          - $ref: '#/components/schemas/EquipmentStatus'
          readOnly: true
        nextServiceDate:
          type: string
          format: date
        product:
          $ref: '#/components/schemas/ProductSummary'
      required:
      - id
      - nextServiceDate
      - product
      - serialNo
      - status
    DueSite:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          readOnly: true
        address:
          type: string
          readOnly: true
        customerId:
          type: string
          format: uuid
          readOnly: true
        customerName:
          type: string
        equipment:
          type: array
          items:
            $ref: '#/components/schemas/DueEquipment'
      required:
      - address
      - customerId
      - customerName
      - equipment
      - id
      - label
    Engineer:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        jobCount:
          type: integer
      required:
      - id
      - jobCount
      - name
    Enquiry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        meetingId:
          type: string
          format: uuid
          readOnly: true
        productId:
          type: string
          format: uuid
          nullable: true
        product:
          allOf:
          - $ref: '#/components/schemas/ProductSummary'
          nullable: true
        quantity:
          type: integer
          readOnly: true
        budget:
          type: number
          format: double
          maximum: 10000000000
          minimum: -10000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          nullable: true
        expectedClose:
          type: string
          format: date
          readOnly: true
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/EnquiryStatus'
          readOnly: true
        closedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        meeting:
          $ref: '#/components/schemas/MeetingSummary'
        statusChanges:
          type: array
          items:
            $ref: '#/components/schemas/EnquiryStatusChange'
          description: Oldest first.
        reopenedFromId:
          type: string
          format: uuid
          nullable: true
        reopenedAsId:
          type: string
          format: uuid
          nullable: true
      required:
      - budget
      - closedAt
      - createdAt
      - expectedClose
      - id
      - meeting
      - meetingId
      - product
      - productId
      - quantity
      - reopenedAsId
      - reopenedFromId
      - status
      - statusChanges
    EnquiryInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
          nullable: true
        quantity:
          type: integer
          maximum: 999
          minimum: 1
        budget:
          type: number
          format: double
          maximum: 10000000000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        expectedClose:
          type: string
          format: date
          nullable: true
        status:
          $ref: '#/components/schemas/EnquiryStatus'
      required:
      - id
      - quantity
      - status
    EnquiryListItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        meetingId:
          type: string
          format: uuid
          readOnly: true
        productId:
          type: string
          format: uuid
          nullable: true
        product:
          allOf:
          - $ref: '#/components/schemas/ProductSummary'
          nullable: true
        quantity:
          type: integer
          readOnly: true
        budget:
          type: number
          format: double
          maximum: 10000000000
          minimum: -10000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          nullable: true
        expectedClose:
          type: string
          format: date
          readOnly: true
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/EnquiryStatus'
          readOnly: true
        closedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        meeting:
          $ref: '#/components/schemas/MeetingSummary'
      required:
      - budget
      - closedAt
      - createdAt
      - expectedClose
      - id
      - meeting
      - meetingId
      - product
      - productId
      - quantity
      - status
    EnquiryStatus:
      enum:
      - new
      - quoted
      - negotiating
      - won
      - lost
      type: string
    EnquiryStatusChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        enquiryId:
          type: string
          format: uuid
          readOnly: true
        fromStatus:
          allOf:
          - $ref: '#/components/schemas/EnquiryStatus'
          readOnly: true
        toStatus:
          allOf:
          - $ref: '#/components/schemas/EnquiryStatus'
          readOnly: true
        note:
          type: string
          readOnly: true
        by:
          type: string
          format: uuid
          readOnly: true
        byName:
          type: string
          readOnly: true
        at:
          type: string
          format: date-time
          readOnly: true
      required:
      - at
      - by
      - byName
      - enquiryId
      - fromStatus
      - id
      - note
      - toStatus
    EnquiryStatusCount:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/EnquiryStatus'
        count:
          type: integer
        value:
          type: number
          format: double
          description: The sum of the budgets, in rupees.
      required:
      - count
      - status
      - value
    EnquiryStatusInputRequest:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/EnquiryStatus'
        note:
          type: string
          default: ''
          maxLength: 1000
      required:
      - status
    EnquirySummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        meetingId:
          type: string
          format: uuid
          readOnly: true
        productId:
          type: string
          format: uuid
          nullable: true
        product:
          allOf:
          - $ref: '#/components/schemas/ProductSummary'
          nullable: true
        quantity:
          type: integer
          readOnly: true
        budget:
          type: number
          format: double
          maximum: 10000000000
          minimum: -10000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          nullable: true
        expectedClose:
          type: string
          format: date
          readOnly: true
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/EnquiryStatus'
          readOnly: true
        closedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - budget
      - closedAt
      - createdAt
      - expectedClose
      - id
      - meetingId
      - product
      - productId
      - quantity
      - status
    Equipment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        serialNo:
          type: string
          readOnly: true
          title: Serial number
        status:
          allOf:
          - $ref: '#/components/schemas/EquipmentStatus'
          readOnly: true
        runningHours:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        hoursRecordedAt:
          type: string
          format: date-time
          readOnly: true
        customerId:
          type: string
          format: uuid
          readOnly: true
        customerName:
          type: string
        product:
          $ref: '#/components/schemas/Product'
        site:
          $ref: '#/components/schemas/Site'
        siteId:
          type: string
          format: uuid
          readOnly: true
        productId:
          type: string
          format: uuid
          readOnly: true
        installDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        nextServiceDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        nextVisit:
          allOf:
          - $ref: '#/components/schemas/Visit'
          nullable: true
        notes:
          type: string
          readOnly: true
      required:
      - customerId
      - customerName
      - hoursRecordedAt
      - id
      - installDate
      - nextServiceDate
      - nextVisit
      - notes
      - product
      - productId
      - runningHours
      - serialNo
      - site
      - siteId
      - status
    EquipmentCreateRequest:
      type: object
      properties:
        siteId:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        serialNo:
          type: string
          minLength: 1
          maxLength: 60
        installDate:
          type: string
          format: date
          nullable: true
        nextServiceDate:
          type: string
          format: date
          nullable: true
        notes:
          type: string
          default: ''
          maxLength: 2000
        id:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
        runningHours:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          exclusiveMaximum: true
        lastServiceDate:
          type: string
          format: date
          nullable: true
      required:
      - customerId
      - productId
      - runningHours
      - serialNo
      - siteId
    EquipmentListItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        serialNo:
          type: string
          readOnly: true
          title: Serial number
        status:
          allOf:
          - $ref: '#/components/schemas/EquipmentStatus'
          readOnly: true
        runningHours:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        hoursRecordedAt:
          type: string
          format: date-time
          readOnly: true
        customerId:
          type: string
          format: uuid
          readOnly: true
        customerName:
          type: string
        product:
          $ref: '#/components/schemas/ProductSummary'
        site:
          $ref: '#/components/schemas/Site'
        siteId:
          type: string
          format: uuid
          readOnly: true
        productId:
          type: string
          format: uuid
          readOnly: true
        installDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        nextServiceDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        nextVisit:
          allOf:
          - $ref: '#/components/schemas/Visit'
          nullable: true
        notes:
          type: string
          readOnly: true
      required:
      - customerId
      - customerName
      - hoursRecordedAt
      - id
      - installDate
      - nextServiceDate
      - nextVisit
      - notes
      - product
      - productId
      - runningHours
      - serialNo
      - site
      - siteId
      - status
    EquipmentStatus:
      enum:
      - running
      - under_service
      - down
      - decommissioned
      type: string
    EquipmentStatusCount:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/EquipmentStatus'
        count:
          type: integer
      required:
      - count
      - status
    EquipmentSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        serialNo:
          type: string
          readOnly: true
          title: Serial number
        status:
          allOf:
          - $ref: '#/components/schemas/EquipmentStatus'
          readOnly: true
        runningHours:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        hoursRecordedAt:
          type: string
          format: date-time
          readOnly: true
        customerId:
          type: string
          format: uuid
          readOnly: true
        customerName:
          type: string
        product:
          $ref: '#/components/schemas/ProductSummary'
        site:
          $ref: '#/components/schemas/Site'
      required:
      - customerId
      - customerName
      - hoursRecordedAt
      - id
      - product
      - runningHours
      - serialNo
      - site
      - status
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        field:
          type: string
          nullable: true
      required:
      - code
      - field
      - message
    ErrorResponse:
      type: object
      properties:
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
      required:
      - errors
    Findings:
      type: object
      properties:
        id:
          type: string
          format: uuid
        equipment:
          $ref: '#/components/schemas/EquipmentSummary'
        downSince:
          type: string
          format: date-time
          nullable: true
        reportId:
          type: string
          format: uuid
          nullable: true
        reportedAt:
          type: string
          format: date-time
          nullable: true
        failedItems:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistEntry'
        flaggedReadings:
          type: array
          items:
            $ref: '#/components/schemas/FlaggedReading'
      required:
      - downSince
      - equipment
      - failedItems
      - flaggedReadings
      - id
      - reportId
      - reportedAt
    FlaggedReading:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        unit:
          type: string
        min:
          type: number
          format: double
          nullable: true
        max:
          type: number
          format: double
          nullable: true
        value:
          type: number
          format: double
        outOfRange:
          type: boolean
        drift:
          allOf:
          - $ref: '#/components/schemas/Drift'
          nullable: true
      required:
      - drift
      - key
      - label
      - max
      - min
      - outOfRange
      - unit
      - value
    HoursCorrection:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        previousHours:
          type: number
          format: double
        runningHours:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        reason:
          type: string
          readOnly: true
        authorName:
          type: string
          readOnly: true
        recordedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - authorName
      - id
      - previousHours
      - reason
      - recordedAt
      - runningHours
    HoursCorrectionCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        runningHours:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          exclusiveMaximum: true
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
      - runningHours
    HoursForecast:
      type: object
      description: Estimates as of `estimatedOn`. A figure that cannot be estimated
        is null.
      properties:
        estimatedOn:
          type: string
          format: date
        hoursPerDay:
          type: number
          format: double
          nullable: true
        hoursToday:
          type: integer
          nullable: true
        hoursAtNextService:
          type: integer
          nullable: true
        isLatestReadingIgnored:
          type: boolean
      required:
      - estimatedOn
      - hoursAtNextService
      - hoursPerDay
      - hoursToday
      - isLatestReadingIgnored
    Job:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/JobType'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          readOnly: true
        scheduledAt:
          type: string
          format: date-time
          readOnly: true
        description:
          type: string
          readOnly: true
        equipmentId:
          type: string
          format: uuid
          readOnly: true
        equipment:
          $ref: '#/components/schemas/EquipmentSummary'
        engineerId:
          type: string
          format: uuid
          nullable: true
        engineerName:
          type: string
          readOnly: true
        parameterTemplateId:
          type: string
          format: uuid
          readOnly: true
        checklistTemplateId:
          type: string
          format: uuid
          readOnly: true
        sourceQueryId:
          type: string
          format: uuid
          nullable: true
        followUpReportId:
          type: string
          format: uuid
          nullable: true
        version:
          type: integer
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        closedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        reportId:
          type: string
          format: uuid
          nullable: true
        engineerMobile:
          type: string
          nullable: true
      required:
      - checklistTemplateId
      - closedAt
      - createdAt
      - createdBy
      - description
      - engineerId
      - engineerMobile
      - engineerName
      - equipment
      - equipmentId
      - followUpReportId
      - id
      - number
      - parameterTemplateId
      - reportId
      - scheduledAt
      - sourceQueryId
      - status
      - type
      - version
    JobAssignRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the caller saw. A stale one gets 409.
        engineerId:
          type: string
          format: uuid
          nullable: true
      required:
      - engineerId
    JobBatchRequest:
      type: object
      properties:
        equipmentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
          minItems: 1
        scheduledAt:
          type: string
          format: date-time
        engineerId:
          type: string
          format: uuid
          nullable: true
        description:
          type: string
          default: ''
          maxLength: 2000
      required:
      - equipmentIds
      - scheduledAt
    JobBatchResult:
      type: object
      properties:
        createdCount:
          type: integer
        skippedCount:
          type: integer
          description: Equipment that already has an open preventive job, or is no
            longer due.
      required:
      - createdCount
      - skippedCount
    JobChangeRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the caller saw. A stale one gets 409.
    JobCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        equipmentId:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/JobType'
        scheduledAt:
          type: string
          format: date-time
        engineerId:
          type: string
          format: uuid
          nullable: true
        description:
          type: string
          default: ''
          maxLength: 2000
        sourceQueryId:
          type: string
          format: uuid
          nullable: true
        followUpReportId:
          type: string
          format: uuid
          nullable: true
      required:
      - equipmentId
      - scheduledAt
      - type
    JobGroup:
      enum:
      - open
      - unassigned
      - assigned
      - in_progress
      - submitted
      - cancelled
      type: string
    JobGroupCount:
      type: object
      properties:
        jobGroup:
          $ref: '#/components/schemas/JobGroup'
        count:
          type: integer
      required:
      - count
      - jobGroup
    JobListItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/JobType'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          readOnly: true
        scheduledAt:
          type: string
          format: date-time
          readOnly: true
        description:
          type: string
          readOnly: true
        equipmentId:
          type: string
          format: uuid
          readOnly: true
        equipment:
          $ref: '#/components/schemas/EquipmentSummary'
        engineerId:
          type: string
          format: uuid
          nullable: true
        engineerName:
          type: string
          readOnly: true
        parameterTemplateId:
          type: string
          format: uuid
          readOnly: true
        checklistTemplateId:
          type: string
          format: uuid
          readOnly: true
        sourceQueryId:
          type: string
          format: uuid
          nullable: true
        followUpReportId:
          type: string
          format: uuid
          nullable: true
        version:
          type: integer
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        closedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - checklistTemplateId
      - closedAt
      - createdAt
      - createdBy
      - description
      - engineerId
      - engineerName
      - equipment
      - equipmentId
      - followUpReportId
      - id
      - number
      - parameterTemplateId
      - scheduledAt
      - sourceQueryId
      - status
      - type
      - version
    JobRescheduleRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the caller saw. A stale one gets 409.
        scheduledAt:
          type: string
          format: date-time
      required:
      - scheduledAt
    JobStatus:
      enum:
      - assigned
      - in_progress
      - submitted
      - cancelled
      type: string
    JobType:
      enum:
      - breakdown
      - preventive
      - installation
      - audit
      type: string
    LinkedUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        authSubject:
          oneOf:
          - type: string
            format: email
          - type: string
            maxLength: 0
          readOnly: true
          title: Sign-in email
        mobile:
          type: string
          readOnly: true
        isLinkConfirmed:
          type: boolean
          readOnly: true
      required:
      - authSubject
      - id
      - isLinkConfirmed
      - mobile
      - name
    Meeting:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        salesEngineerId:
          type: string
          format: uuid
          readOnly: true
        salesEngineerName:
          type: string
          readOnly: true
        companyName:
          type: string
          readOnly: true
        customerId:
          type: string
          format: uuid
          nullable: true
        contactName:
          type: string
          readOnly: true
        contactMobile:
          type: string
          readOnly: true
        at:
          type: string
          format: date-time
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        notes:
          type: string
          readOnly: true
        outcome:
          allOf:
          - $ref: '#/components/schemas/EnquiryStatus'
          nullable: true
        enquiries:
          type: array
          items:
            $ref: '#/components/schemas/EnquirySummary'
        deletableUntil:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - at
      - companyName
      - contactMobile
      - contactName
      - createdAt
      - customerId
      - deletableUntil
      - enquiries
      - id
      - lat
      - lng
      - notes
      - outcome
      - salesEngineerId
      - salesEngineerName
    MeetingCreateRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        id:
          type: string
          format: uuid
        companyName:
          type: string
          minLength: 1
          maxLength: 200
        customerId:
          type: string
          format: uuid
          nullable: true
        contactName:
          type: string
          minLength: 1
          maxLength: 120
        contactMobile:
          type: string
          minLength: 1
          maxLength: 16
        at:
          type: string
          format: date-time
        notes:
          type: string
          default: ''
          maxLength: 5000
        enquiry:
          allOf:
          - $ref: '#/components/schemas/EnquiryInputRequest'
          nullable: true
      required:
      - at
      - companyName
      - contactMobile
      - contactName
      - id
    MeetingSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        salesEngineerId:
          type: string
          format: uuid
          readOnly: true
        salesEngineerName:
          type: string
          readOnly: true
        companyName:
          type: string
          readOnly: true
        customerId:
          type: string
          format: uuid
          nullable: true
        contactName:
          type: string
          readOnly: true
        contactMobile:
          type: string
          readOnly: true
        at:
          type: string
          format: date-time
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        notes:
          type: string
          readOnly: true
      required:
      - at
      - companyName
      - contactMobile
      - contactName
      - customerId
      - id
      - lat
      - lng
      - notes
      - salesEngineerId
      - salesEngineerName
    MessagePreview:
      type: object
      properties:
        authorId:
          type: string
          format: uuid
        authorName:
          type: string
        body:
          type: string
      required:
      - authorId
      - authorName
      - body
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/NotificationKind'
          readOnly: true
        subjectType:
          allOf:
          - $ref: '#/components/schemas/NotificationSubjectType'
          readOnly: true
        subjectId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        isRead:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - createdAt
      - id
      - isRead
      - kind
      - subjectId
      - subjectType
      - title
    NotificationKind:
      enum:
      - job_assigned
      - job_rescheduled
      - job_unassigned
      - job_cancelled
      - query_raised
      - urgent_query_raised
      - query_replied
      - query_closed
      - onboarding_requested
      - onboarding_approved
      - onboarding_rejected
      - report_submitted
      type: string
    NotificationSettingsRequest:
      type: object
      properties:
        isEmailEnabled:
          type: boolean
      required:
      - isEmailEnabled
    NotificationSubjectType:
      enum:
      - account
      - job
      - onboarding
      - query
      - report
      type: string
    NotificationsReadRequest:
      type: object
      properties:
        subjectId:
          type: string
          format: uuid
    OnboardingStatus:
      enum:
      - pending
      - approved
      - rejected
      type: string
    OperatingStatus:
      enum:
      - running
      - under_service
      - down
      type: string
    PaginatedApplicantList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Applicant'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAssignmentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCustomerListItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CustomerListItem'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCustomerNameList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CustomerName'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedDismissalList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Dismissal'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedDueSiteList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DueSite'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedEngineerList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Engineer'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedEnquiryListItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/EnquiryListItem'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedEquipmentListItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/EquipmentListItem'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedFindingsList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Findings'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedJobListItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/JobListItem'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedMeetingList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Meeting'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedProductList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedQuerySummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/QuerySummary'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedReportSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReportSummary'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedSiteList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Site'
        next:
          type: string
          format: uri
          nullable: true
    ParameterDrift:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        drift:
          $ref: '#/components/schemas/Drift'
      required:
      - drift
      - key
      - label
    ParameterInputRequest:
      type: object
      properties:
        key:
          type: string
          minLength: 1
          maxLength: 100
        value:
          type: number
          format: double
          maximum: 1.0e+18
          minimum: -1.0e+18
          nullable: true
      required:
      - key
      - value
    ParameterItem:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        unit:
          type: string
        min:
          type: number
          format: double
          nullable: true
        max:
          type: number
          format: double
          nullable: true
        required:
          type: boolean
      required:
      - key
      - label
      - max
      - min
      - required
      - unit
    ParameterReading:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        unit:
          type: string
        min:
          type: number
          format: double
          nullable: true
        max:
          type: number
          format: double
          nullable: true
        value:
          type: number
          format: double
        outOfRange:
          type: boolean
      required:
      - key
      - label
      - max
      - min
      - outOfRange
      - unit
      - value
    ParameterTemplate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/ParameterItem'
      required:
      - id
      - items
    PatchedContactWriteRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        mobile:
          type: string
          minLength: 1
        role:
          type: string
          nullable: true
          default: ''
          maxLength: 80
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
    PatchedCustomerSiteUpdateRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 120
        address:
          type: string
          minLength: 1
          maxLength: 500
    PatchedCustomerUpdateRequest:
      type: object
      properties:
        companyName:
          type: string
          minLength: 1
          maxLength: 200
        taxId:
          type: string
          nullable: true
          default: ''
          maxLength: 40
    PatchedEquipmentUpdateRequest:
      type: object
      description: A customer may send only `siteLabel` and `notes`.
      properties:
        siteId:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        serialNo:
          type: string
          minLength: 1
          maxLength: 60
        installDate:
          type: string
          format: date
          nullable: true
        nextServiceDate:
          type: string
          format: date
          nullable: true
        notes:
          type: string
          default: ''
          maxLength: 2000
        status:
          $ref: '#/components/schemas/OperatingStatus'
        siteLabel:
          type: string
          minLength: 1
          maxLength: 120
    PreviousReport:
      type: object
      description: The equipment's latest report, and the parameters that are drifting
        as of that report.
      properties:
        id:
          type: string
          format: uuid
        submittedAt:
          type: string
          format: date-time
        parameters:
          type: array
          items:
            $ref: '#/components/schemas/ParameterReading'
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistEntry'
        drifts:
          type: array
          items:
            $ref: '#/components/schemas/ParameterDrift'
      required:
      - checklist
      - drifts
      - id
      - parameters
      - submittedAt
    Product:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        model:
          type: string
          readOnly: true
        category:
          type: string
          readOnly: true
        photoUrl:
          type: string
          readOnly: true
          nullable: true
          description: Path relative to the API address. It changes when the photo
            is replaced.
        specLine:
          type: string
          readOnly: true
          title: Specification line
        specs:
          type: object
          additionalProperties:
            type: string
          readOnly: true
        parameterTemplateId:
          type: string
          format: uuid
          readOnly: true
        checklistTemplateId:
          type: string
          format: uuid
          readOnly: true
        active:
          type: boolean
          readOnly: true
      required:
      - active
      - category
      - checklistTemplateId
      - id
      - model
      - parameterTemplateId
      - photoUrl
      - specLine
      - specs
    ProductCategory:
      type: object
      properties:
        category:
          type: string
        count:
          type: integer
      required:
      - category
      - count
    ProductSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        model:
          type: string
          readOnly: true
        category:
          type: string
          readOnly: true
        photoUrl:
          type: string
          readOnly: true
          nullable: true
          description: Path relative to the API address. It changes when the photo
            is replaced.
      required:
      - category
      - id
      - model
      - photoUrl
    ProfileRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        mobile:
          type: string
          minLength: 1
        companyName:
          type: string
          minLength: 1
          maxLength: 200
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
      required:
      - companyName
      - mobile
      - name
    Query:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        subject:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/QueryStatus'
          readOnly: true
        isUrgent:
          type: boolean
          readOnly: true
        authorId:
          type: string
          format: uuid
          readOnly: true
        authorName:
          type: string
          readOnly: true
        companyName:
          type: string
          readOnly: true
        customerId:
          type: string
          format: uuid
          nullable: true
        productId:
          type: string
          format: uuid
          nullable: true
        product:
          allOf:
          - $ref: '#/components/schemas/ProductSummary'
          nullable: true
        equipmentId:
          type: string
          format: uuid
          nullable: true
        equipment:
          allOf:
          - $ref: '#/components/schemas/EquipmentSummary'
          nullable: true
        lastMessage:
          $ref: '#/components/schemas/MessagePreview'
        lastMessageAt:
          type: string
          format: date-time
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        authorMobile:
          type: string
          nullable: true
          description: Null unless the caller is the author or a coordinator.
        messages:
          type: array
          items:
            $ref: '#/components/schemas/QueryMessage'
      required:
      - authorId
      - authorMobile
      - authorName
      - companyName
      - createdAt
      - customerId
      - equipment
      - equipmentId
      - id
      - isUrgent
      - lastMessage
      - lastMessageAt
      - messages
      - product
      - productId
      - status
      - subject
    QueryCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subject:
          type: string
          minLength: 1
          maxLength: 120
        message:
          type: string
          minLength: 10
          maxLength: 2000
        productId:
          type: string
          format: uuid
          nullable: true
        equipmentId:
          type: string
          format: uuid
          nullable: true
        isEquipmentDown:
          type: boolean
      required:
      - id
      - message
      - subject
    QueryMessage:
      type: object
      properties:
        authorId:
          type: string
          format: uuid
        authorName:
          type: string
        body:
          type: string
        id:
          type: string
          format: uuid
        queryId:
          type: string
          format: uuid
        photoIds:
          type: array
          items:
            type: string
            format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - authorId
      - authorName
      - body
      - createdAt
      - id
      - photoIds
      - queryId
    QueryReplyRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - body
      - id
    QueryStatus:
      enum:
      - open
      - answered
      - closed
      type: string
    QueryStatusCount:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/QueryStatus'
        count:
          type: integer
      required:
      - count
      - status
    QuerySummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        subject:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/QueryStatus'
          readOnly: true
        isUrgent:
          type: boolean
          readOnly: true
        authorId:
          type: string
          format: uuid
          readOnly: true
        authorName:
          type: string
          readOnly: true
        companyName:
          type: string
          readOnly: true
        customerId:
          type: string
          format: uuid
          nullable: true
        productId:
          type: string
          format: uuid
          nullable: true
        product:
          allOf:
          - $ref: '#/components/schemas/ProductSummary'
          nullable: true
        equipmentId:
          type: string
          format: uuid
          nullable: true
        equipment:
          allOf:
          - $ref: '#/components/schemas/EquipmentSummary'
          nullable: true
        lastMessage:
          $ref: '#/components/schemas/MessagePreview'
        lastMessageAt:
          type: string
          format: date-time
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - authorId
      - authorName
      - companyName
      - createdAt
      - customerId
      - equipment
      - equipmentId
      - id
      - isUrgent
      - lastMessage
      - lastMessageAt
      - product
      - productId
      - status
      - subject
    RejectionRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    ReportStartRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        id:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        retainedAttachmentIds:
          type: array
          items:
            type: string
            format: uuid
          description: If present, the draft's other uploads are deleted to free its
            attachment limit.
      required:
      - id
      - jobId
      - startedAt
    ReportState:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        jobId:
          type: string
          format: uuid
          readOnly: true
        equipmentId:
          type: string
          format: uuid
          readOnly: true
        engineerId:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ReportStatus'
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
      required:
      - engineerId
      - equipmentId
      - id
      - jobId
      - lat
      - lng
      - startedAt
      - status
    ReportStatus:
      enum:
      - draft
      - submitted
      type: string
    ReportSubmitRequest:
      type: object
      properties:
        parameters:
          type: array
          items:
            $ref: '#/components/schemas/ParameterInputRequest'
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistInputRequest'
        workDone:
          type: string
          default: ''
          maxLength: 5000
        partsReplaced:
          type: string
          default: ''
          maxLength: 2000
        runningHours:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          exclusiveMaximum: true
        customerRepName:
          type: string
          default: ''
          maxLength: 120
        signatureFileId:
          type: string
          format: uuid
          nullable: true
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/CaptionInputRequest'
        submittedAt:
          type: string
          format: date-time
        equipmentStatus:
          allOf:
          - $ref: '#/components/schemas/OperatingStatus'
          nullable: true
        isCorrectedAfterSigning:
          type: boolean
          default: false
      required:
      - checklist
      - parameters
      - runningHours
      - submittedAt
    ReportSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          readOnly: true
        jobId:
          type: string
          format: uuid
          readOnly: true
        jobType:
          allOf:
          - $ref: '#/components/schemas/JobType'
          readOnly: true
        equipmentId:
          type: string
          format: uuid
          readOnly: true
        equipment:
          $ref: '#/components/schemas/EquipmentSummary'
        engineerName:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ReportStatus'
          readOnly: true
        submittedAt:
          type: string
          format: date-time
        runningHours:
          type: number
          format: double
        workDone:
          type: string
          readOnly: true
        attachmentCount:
          type: integer
          readOnly: true
        failedCount:
          type: integer
          readOnly: true
        attentionCount:
          type: integer
          readOnly: true
        outOfRangeCount:
          type: integer
          readOnly: true
      required:
      - attachmentCount
      - attentionCount
      - engineerName
      - equipment
      - equipmentId
      - failedCount
      - id
      - jobId
      - jobType
      - number
      - outOfRangeCount
      - runningHours
      - status
      - submittedAt
      - workDone
    Role:
      enum:
      - visitor
      - customer
      - coordinator
      - service_engineer
      - sales_engineer
      type: string
    SalesFigures:
      type: object
      properties:
        role:
          type: string
          pattern: ^sales_engineer$
        enquiriesByStatus:
          type: array
          items:
            $ref: '#/components/schemas/EnquiryStatusCount'
        recentlyClosedByStatus:
          type: array
          items:
            $ref: '#/components/schemas/EnquiryStatusCount'
          description: Enquiries won or lost in the last 90 days.
      required:
      - enquiriesByStatus
      - recentlyClosedByStatus
      - role
    ServiceReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        jobId:
          type: string
          format: uuid
          readOnly: true
        equipmentId:
          type: string
          format: uuid
          readOnly: true
        engineerId:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ReportStatus'
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        number:
          type: integer
          readOnly: true
        jobType:
          allOf:
          - $ref: '#/components/schemas/JobType'
          readOnly: true
        equipment:
          $ref: '#/components/schemas/EquipmentSummary'
        engineerName:
          type: string
          readOnly: true
        parameters:
          type: array
          items:
            $ref: '#/components/schemas/ParameterReading'
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistEntry'
        workDone:
          type: string
          readOnly: true
        partsReplaced:
          type: string
          readOnly: true
        runningHours:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          nullable: true
        equipmentStatus:
          allOf:
          - $ref: '#/components/schemas/OperatingStatus'
          readOnly: true
          nullable: true
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
          readOnly: true
        customerRepName:
          type: string
          readOnly: true
        signatureFileId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        isCorrectedAfterSigning:
          type: boolean
          readOnly: true
        submittedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - attachments
      - checklist
      - customerRepName
      - engineerId
      - engineerName
      - equipment
      - equipmentId
      - equipmentStatus
      - id
      - isCorrectedAfterSigning
      - jobId
      - jobType
      - lat
      - lng
      - number
      - parameters
      - partsReplaced
      - receivedAt
      - runningHours
      - signatureFileId
      - startedAt
      - status
      - submittedAt
      - workDone
    SignInChallenge:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
      required:
      - challengeId
    SignInStartRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignInVerifyRequest:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - challengeId
      - code
    Site:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        customerId:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          readOnly: true
        address:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
      required:
      - address
      - customerId
      - id
      - label
      - lat
      - lng
    TemplateItem:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
      required:
      - key
      - label
    Token:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    Trend:
      type: object
      description: One parameter's readings since its unit last changed, oldest first,
        with its latest range.
      properties:
        key:
          type: string
        label:
          type: string
        unit:
          type: string
        min:
          type: number
          format: double
          nullable: true
        max:
          type: number
          format: double
          nullable: true
        readings:
          type: array
          items:
            $ref: '#/components/schemas/TrendReading'
        drift:
          allOf:
          - $ref: '#/components/schemas/Drift'
          nullable: true
        hasUnitChanged:
          type: boolean
      required:
      - drift
      - hasUnitChanged
      - key
      - label
      - max
      - min
      - readings
      - unit
    TrendReading:
      type: object
      properties:
        reportId:
          type: string
          format: uuid
        submittedAt:
          type: string
          format: date-time
        value:
          type: number
          format: double
        outOfRange:
          type: boolean
      required:
      - outOfRange
      - reportId
      - submittedAt
      - value
    UnreadCount:
      type: object
      properties:
        count:
          type: integer
          description: Counting stops at 100.
      required:
      - count
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        authSubject:
          oneOf:
          - type: string
            format: email
          - type: string
            maxLength: 0
          readOnly: true
          title: Sign-in email
        name:
          type: string
          readOnly: true
        mobile:
          type: string
          readOnly: true
        companyName:
          type: string
          readOnly: true
        email:
          oneOf:
          - type: string
            format: email
          - type: string
            maxLength: 0
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        customerId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        customerName:
          type: string
          readOnly: true
          nullable: true
        isLinkConfirmed:
          type: boolean
          readOnly: true
        onboardingStatus:
          allOf:
          - $ref: '#/components/schemas/OnboardingStatus'
          readOnly: true
        rejectReason:
          type: string
          readOnly: true
        isEmailEnabled:
          type: boolean
          readOnly: true
        timeZone:
          type: string
          description: The dealer's IANA time zone, in which the app shows every date.
          readOnly: true
        phoneRegion:
          type: string
          description: The ISO 3166 country of mobile numbers that are typed without
            a country code.
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - authSubject
      - companyName
      - createdAt
      - customerId
      - customerName
      - email
      - id
      - isEmailEnabled
      - isLinkConfirmed
      - mobile
      - name
      - onboardingStatus
      - phoneRegion
      - rejectReason
      - role
      - timeZone
    Visit:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/JobType'
        scheduledAt:
          type: string
          format: date-time
        engineerName:
          type: string
      required:
      - engineerName
      - jobId
      - scheduledAt
      - type
    WeekCount:
      type: object
      properties:
        weekStart:
          type: string
          format: date
          description: A Monday.
        count:
          type: integer
      required:
      - count
      - weekStart
  securitySchemes:
    tokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
...
