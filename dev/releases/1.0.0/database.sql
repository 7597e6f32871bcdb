CREATE TABLE public.alembic_version (
    version_num character varying(32) NOT NULL
);
CREATE TABLE public.applied_writes (
    user_id uuid NOT NULL,
    write_id uuid NOT NULL,
    applied_at timestamp with time zone NOT NULL
);
CREATE TABLE public.departments (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    revision bigint NOT NULL,
    name text NOT NULL
);
CREATE TABLE public.digest_runs (
    user_id uuid NOT NULL,
    local_date date NOT NULL
);
CREATE TABLE public.login_sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    refresh_token_hash text NOT NULL,
    previous_refresh_token_hash text,
    refreshed_at timestamp with time zone NOT NULL,
    revoked_at timestamp with time zone
);
CREATE TABLE public.organisations (
    id uuid NOT NULL,
    name text NOT NULL,
    time_zone text NOT NULL,
    active boolean NOT NULL,
    revision bigint NOT NULL
);
CREATE TABLE public.password_attempt_counters (
    login_hash text NOT NULL,
    client_address text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.photos (
    id uuid NOT NULL,
    task_id uuid,
    request_id uuid,
    remote_key text NOT NULL,
    uploaded_at timestamp with time zone NOT NULL,
    CONSTRAINT ck_photos_one_record CHECK ((num_nonnulls(task_id, request_id) = 1))
);
CREATE TABLE public.recurrence_rules (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    template_id uuid NOT NULL,
    assignee_ids uuid[] NOT NULL,
    department_id uuid,
    completion_mode character varying(32) NOT NULL,
    label text NOT NULL,
    freq character varying(32) NOT NULL,
    weekdays integer[] NOT NULL,
    start_date date NOT NULL,
    due_time time without time zone NOT NULL,
    active boolean NOT NULL,
    ended_at timestamp with time zone,
    occurrence_date date NOT NULL,
    next_run_at timestamp with time zone NOT NULL
);
CREATE TABLE public.reviews (
    id uuid NOT NULL,
    task_id uuid NOT NULL,
    submission_number integer NOT NULL,
    reviewer_id uuid NOT NULL,
    decision character varying(32) NOT NULL,
    comment text NOT NULL,
    at timestamp with time zone NOT NULL
);
CREATE TABLE public.shift_corrections (
    shift_id uuid NOT NULL,
    revision bigint NOT NULL,
    action character varying(32) NOT NULL,
    corrector_id uuid NOT NULL,
    reason text NOT NULL,
    at timestamp with time zone NOT NULL,
    previous_start timestamp with time zone,
    previous_end timestamp with time zone,
    previous_break_minutes integer NOT NULL
);
CREATE TABLE public.shifts (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    revision bigint NOT NULL,
    user_id uuid NOT NULL,
    start timestamp with time zone NOT NULL,
    "end" timestamp with time zone,
    break_minutes integer NOT NULL,
    break_started_at timestamp with time zone,
    changed_at jsonb NOT NULL,
    overlapping boolean NOT NULL,
    locked boolean NOT NULL,
    voided_at timestamp with time zone,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT ck_shifts_end_after_start CHECK (("end" >= start))
);
CREATE TABLE public.submissions (
    task_id uuid NOT NULL,
    submission_number integer NOT NULL,
    submitted_at timestamp with time zone NOT NULL,
    received_at timestamp with time zone NOT NULL,
    score_pct numeric(4,1)
);
CREATE TABLE public.tasks (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    revision bigint NOT NULL,
    template_id uuid NOT NULL,
    template_version integer NOT NULL,
    type character varying(32) NOT NULL,
    assignee_id uuid NOT NULL,
    assigned_by_id uuid NOT NULL,
    assignment_id uuid NOT NULL,
    occurrence_date date NOT NULL,
    recurrence_rule_id uuid,
    freq character varying(32) NOT NULL,
    completion_mode character varying(32) NOT NULL,
    label text NOT NULL,
    due_at timestamp with time zone NOT NULL,
    status character varying(32) NOT NULL,
    started_at timestamp with time zone,
    parent_task_id uuid,
    anonymous boolean NOT NULL,
    respondent_name text,
    submitted_at timestamp with time zone,
    received_at timestamp with time zone,
    score_pct numeric(4,1),
    quality_pct numeric(4,1),
    passed boolean,
    critical_failure boolean NOT NULL,
    failed_count integer NOT NULL,
    ungraded_count integer NOT NULL,
    cancelled_at timestamp with time zone,
    cancellation_cause character varying(32),
    cancellation_reason text,
    answers jsonb NOT NULL,
    photo_ids uuid[] NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT ck_tasks_score_range CHECK (((score_pct >= (0)::numeric) AND (score_pct <= (100)::numeric))),
    CONSTRAINT ck_tasks_submitted_at_set CHECK ((((status)::text = ANY ((ARRAY['assigned'::character varying, 'draft'::character varying])::text[])) OR (submitted_at IS NOT NULL)))
);
CREATE TABLE public.tech_requests (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    revision bigint NOT NULL,
    author_id uuid NOT NULL,
    assignee_id uuid,
    former_assignee_ids uuid[] NOT NULL,
    title text NOT NULL,
    location text NOT NULL,
    description text NOT NULL,
    priority character varying(32) NOT NULL,
    status character varying(32) NOT NULL,
    photo_ids uuid[] NOT NULL,
    task_id uuid,
    item_id uuid,
    created_at timestamp with time zone NOT NULL,
    closed_at timestamp with time zone,
    changed_at jsonb NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT ck_tech_requests_closed_at_set CHECK ((((status)::text = ANY ((ARRAY['done'::character varying, 'rejected'::character varying])::text[])) = (closed_at IS NOT NULL)))
);
CREATE TABLE public.template_versions (
    template_id uuid NOT NULL,
    version integer NOT NULL,
    published_at timestamp with time zone NOT NULL,
    name text NOT NULL,
    type character varying(32) NOT NULL,
    pass_threshold integer,
    time_limit_min integer,
    counts_towards_quality boolean NOT NULL,
    items jsonb NOT NULL
);
CREATE TABLE public.templates (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    revision bigint NOT NULL,
    author_id uuid NOT NULL,
    status character varying(32) NOT NULL,
    version integer NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    name text NOT NULL,
    type character varying(32) NOT NULL,
    pass_threshold integer,
    time_limit_min integer,
    counts_towards_quality boolean NOT NULL,
    items jsonb NOT NULL
);
CREATE TABLE public.tombstones (
    org_id uuid NOT NULL,
    revision bigint NOT NULL,
    record_id uuid NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    revision bigint NOT NULL,
    department_id uuid,
    manager_id uuid,
    login text NOT NULL,
    display_name text NOT NULL,
    role character varying(32) NOT NULL,
    email text,
    active boolean NOT NULL,
    password_hash text NOT NULL,
    password_change_required boolean NOT NULL,
    CONSTRAINT ck_users_not_own_manager CHECK ((manager_id <> id))
);
INSERT INTO public.alembic_version VALUES
	('0001');
INSERT INTO public.applied_writes VALUES
	('44317662-48f8-4285-9c1c-b07c6e314428', 'baefcf01-4a70-4258-92df-1606b52c1b21', '2027-03-10 06:00:01.128+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', '9cbe4dee-aafe-4a51-b0a2-a6af7dad17c5', '2027-03-10 06:00:01.4+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', '3572a682-c632-4762-9059-291b30e86dae', '2027-03-10 06:00:01.554+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', '65bb2b86-acb9-475a-b6e3-f55214b9d667', '2027-03-10 06:10:00.013+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', '3c1b7880-85d8-4072-a3ed-0e49f87cd96c', '2027-03-10 06:10:00.079+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', '97825cc7-6f67-4565-838f-e21575500693', '2027-03-10 06:10:00.324+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', '3528a4c0-c2f1-41f8-95fb-cba5cfcc67a6', '2027-03-10 06:10:00.413+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', '15972c2e-59fb-421e-9c90-6834cbc29d2b', '2027-03-10 06:10:00.511+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', 'f87aee1c-c3da-488a-b173-f7485348e69d', '2027-03-10 06:10:00.542+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', 'd8cc2d3a-9b37-4443-a67f-19b43c3eb138', '2027-03-10 06:10:00.649+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', '7862d2a8-3e97-472b-9e0b-0512648b66ce', '2027-03-10 06:10:00.737+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', 'f41ebbd6-4099-4109-a05a-2b0b0fa9ccfc', '2027-03-10 06:10:00.952+00'),
	('fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'd1e17d88-5460-41cb-9539-845054e8f207', '2027-03-10 06:10:01.015+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', 'ed0256a2-ee06-41fe-b748-7597be46a9e4', '2027-03-10 06:15:00.013+00'),
	('fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', '483dc6d6-8689-456b-93a1-0c15514ee5af', '2027-03-10 06:15:00.077+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', '79797f12-55ed-4563-998f-13f11023745c', '2027-03-10 06:15:00.148+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', 'cb49cdd9-74df-4a0f-b0d0-79f5de81bf68', '2027-03-10 06:15:00.26+00'),
	('fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', '8902299a-bae4-4df6-ae09-108302fb3cb4', '2027-03-10 06:15:00.332+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', '7698513e-fdb6-4468-9e2d-050c18dfc6b5', '2027-03-10 06:15:00.434+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', '869d0622-3e88-41f0-aec4-d71d25feee0d', '2027-03-10 06:15:00.588+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', 'f4c850ed-9333-4ac4-aa4b-780a3532eebb', '2027-03-10 06:15:01.139+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', '7e71c18e-b60e-4230-b5e7-e44ab415b6f1', '2027-03-10 06:15:01.184+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', '143a34d8-cc5a-4b2a-a9d1-7a38d84f3625', '2027-03-10 06:15:01.216+00'),
	('44317662-48f8-4285-9c1c-b07c6e314428', 'f61a5b4d-b55c-4456-a45f-6edd4d45edb9', '2027-03-10 06:15:01.362+00'),
	('fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', '9d7bde02-8f43-4bb0-9ca8-9020a93c6af3', '2027-03-10 08:00:40.003+00'),
	('fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', '24670fac-7059-46a9-b012-42e33089ffaf', '2027-03-10 08:00:40.003+00'),
	('fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', '119d7f77-7200-4645-bd02-d28e887829ac', '2027-03-10 08:00:40.066+00'),
	('fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', '3e6f36b8-ac71-4a2d-a206-bc4d440bf866', '2027-03-10 08:00:40.066+00'),
	('fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', '223652ce-1f46-481c-91b8-751e126cf6d1', '2027-03-10 08:00:40.202+00'),
	('fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', '0fd6ac9f-0127-422a-98c2-0bd6aec5ceda', '2027-03-10 08:00:55.001+00'),
	('fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'e99eaa0d-bfa3-497e-b878-e3906c497ec6', '2027-03-10 08:01:00.001+00');
INSERT INTO public.departments VALUES
	('77ef6b8f-b715-4b1f-a11d-ddc5dcb88cbb', '56539696-605f-4971-a359-3acfc350da18', 4, 'Kitchen');
INSERT INTO public.digest_runs VALUES
	('f9f623c4-2b04-458d-8eca-f9f335efc547', '2027-03-10');
INSERT INTO public.login_sessions VALUES
	('cd5fca55-57bc-4d99-a2be-2742fe817bea', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '5867141a562fa9f91a011de1dc4cde748cbf96cc3beb182c5b8c57883c11e32d', NULL, '2027-03-10 08:00:00.009+00', '2027-03-10 08:00:00.111+00'),
	('4322c439-0238-41dc-9d4b-7b16f745dca1', '06f36cb7-2a43-4413-ad69-14c70d71cd52', 'c9fbb7d3ab724db5138fa183c13f2d9e176ed45c2beefabde82267ec2269d19a', 'd7a70eeab7871d515f59bb0d761c8af7ff8d1b83da631f3da63e342605b8f35d', '2027-03-10 06:00:00.338+00', NULL),
	('adf6ca45-489a-40e9-be27-a6b1275d9659', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', '798a74af8cec16f72d259297815cc9f96d01f473ef679a925b1e3b768717f662', NULL, '2027-03-10 08:00:00.132+00', NULL),
	('867c03e6-dbc0-4efd-badf-1c8254690a2e', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', '6d9f94681188e3c39dea61248dda8f1bb7360503204fdfc72f4734f923f76086', '267f4fd6d8d33c0ca12fb803daa018e7e4feead92034ab8c1b7e9eb78b50f0d9', '2027-03-10 08:00:40.192+00', NULL),
	('0690b4f7-bfd5-411c-bbaf-17d8802fd4dd', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '5c4230b7cc6fa17d190bcdede69f77fd535887a25195be50d9b1fe626ec1ecc9', '259792d967ba8418a16ee68215bc7ee4f4a226f3cfe8bcc16da3a3e3d5933cad', '2027-03-10 08:00:40.29+00', NULL),
	('aa3ff5ea-4d98-423e-ab22-89c6f4cb2096', '44317662-48f8-4285-9c1c-b07c6e314428', '1a24b927c5caab1d4e1cbdab3f137355fb6625827d66c7b2d7c2434873ff904a', 'c55e8209373566559e43534e7bff30668b859837bd1d8bf07c5e877e0c89a481', '2027-03-10 06:15:01.556+00', NULL);
INSERT INTO public.organisations VALUES
	('56539696-605f-4971-a359-3acfc350da18', 'Fixture Foods', 'Europe/Berlin', true, 121);
INSERT INTO public.password_attempt_counters VALUES
	('f28c5d59eb1307e88ffc2943867931a33eaa9dbd2e246e40e60c1c12139bd960', '127.0.0.1', 1, '2027-03-10 08:16:00.051+00');
INSERT INTO public.photos VALUES
	('3ee474b7-c8a3-4a23-a76a-2fee61c801a7', '01d9bdc8-2e86-4dbe-8c76-3b55944e72f3', NULL, '56539696-605f-4971-a359-3acfc350da18/01/01d9bdc8-2e86-4dbe-8c76-3b55944e72f3_3ee474b7-c8a3-4a23-a76a-2fee61c801a7.jpg', '2027-03-10 06:00:01.182+00'),
	('01611812-a831-41f6-ba49-f7e38aac4eb4', NULL, '7af2c69e-ad48-4df6-b519-887b331e1a6c', '56539696-605f-4971-a359-3acfc350da18/7a/7af2c69e-ad48-4df6-b519-887b331e1a6c_01611812-a831-41f6-ba49-f7e38aac4eb4.jpg', '2027-03-10 06:15:01.439+00'),
	('b4ce6141-10e8-4756-b0fd-8e071daf6d5a', '4a5734d3-ee45-41a3-aca1-62d8cef9ca4b', NULL, '56539696-605f-4971-a359-3acfc350da18/4a/4a5734d3-ee45-41a3-aca1-62d8cef9ca4b_b4ce6141-10e8-4756-b0fd-8e071daf6d5a.jpg', '2027-03-10 08:00:40.066+00');
INSERT INTO public.recurrence_rules VALUES
	('14d3727b-b853-4a3d-b753-c07b1c041984', '56539696-605f-4971-a359-3acfc350da18', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '587c95a5-b83a-4640-9962-6fb2a9e6d898', '{}', '77ef6b8f-b715-4b1f-a11d-ddc5dcb88cbb', 'any', 'any: daily', 'daily', '{}', '2027-03-10', '17:00:00', true, NULL, '2027-03-10', '2027-03-10 16:00:00+00'),
	('f76b5fcb-6bd8-4202-abd2-3f2d58803ead', '56539696-605f-4971-a359-3acfc350da18', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'abac71f6-9f58-4cfb-9616-ffdcb4ca5532', '{fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7,44317662-48f8-4285-9c1c-b07c6e314428}', NULL, 'any', 'any: weekly test', 'weekly', '{}', '2027-03-10', '17:00:00', true, NULL, '2027-03-10', '2027-03-10 16:00:00+00'),
	('0bf2d9b5-0d53-4c61-9d0b-b542f93e16e5', '56539696-605f-4971-a359-3acfc350da18', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '587c95a5-b83a-4640-9962-6fb2a9e6d898', '{44317662-48f8-4285-9c1c-b07c6e314428}', NULL, 'all', 'weekdays', 'daily', '{1,2,3,4,5}', '2027-03-10', '17:00:00', true, NULL, '2027-03-10', '2027-03-10 16:00:00+00'),
	('1f4e9a2a-0fad-43b6-a777-898d146ad605', '56539696-605f-4971-a359-3acfc350da18', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '4badaa26-b70b-4bd9-82e0-293754076cba', '{44317662-48f8-4285-9c1c-b07c6e314428}', NULL, 'all', 'monthly', 'monthly', '{}', '2027-03-31', '17:00:00', true, NULL, '2027-03-31', '2027-03-10 23:00:00+00'),
	('3af0e641-bc85-4e21-aa20-2abfc495a1e7', '56539696-605f-4971-a359-3acfc350da18', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '587c95a5-b83a-4640-9962-6fb2a9e6d898', '{44317662-48f8-4285-9c1c-b07c6e314428}', NULL, 'all', 'paused', 'weekly', '{}', '2027-03-10', '17:00:00', false, NULL, '2027-03-10', '2027-03-10 16:00:00+00'),
	('25a2b4a5-02e7-4af6-b432-545f30422f5a', '56539696-605f-4971-a359-3acfc350da18', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '587c95a5-b83a-4640-9962-6fb2a9e6d898', '{44317662-48f8-4285-9c1c-b07c6e314428}', NULL, 'all', 'ended', 'daily', '{}', '2027-03-10', '17:00:00', false, '2027-03-10 06:15:01.109+00', '2027-03-10', '2027-03-10 16:00:00+00');
INSERT INTO public.reviews VALUES
	('561f3862-69fb-497d-a6b8-79eab757dcfa', '01d9bdc8-2e86-4dbe-8c76-3b55944e72f3', 1, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'accept', 'Good', '2027-03-10 06:00:01.296+00'),
	('bddd9122-81e4-44d7-a421-bf88ed346aff', '87b26a6a-4d90-4b7d-8b72-de435aa25254', 1, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'return', 'Check again', '2027-03-10 06:00:01.46+00'),
	('5267ad72-c262-4134-a0d4-22073cf32be8', '0794e2da-c9b3-4aa3-a5df-60990471a66c', 1, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'return', 'Check again', '2027-03-10 06:00:01.61+00'),
	('c7a5b521-fc2f-49d2-b2df-9a4a8ada43f3', 'caaf4cf6-a1c5-485a-8407-7353af0ce5aa', 1, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'return', 'Check again', '2027-03-10 06:15:00.499+00'),
	('d9f8bcda-3423-4e6c-a0e8-fdef0f6dadce', 'c0ae7cc6-7bf7-41c8-9702-8a6a2d766119', 1, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'accept', 'Check again', '2027-03-10 06:15:00.645+00'),
	('2cd0ee92-030f-462f-a032-7314cbc7ce99', '538eef15-0626-48e6-8589-8da793d70ab7', 1, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'accept', 'Check again', '2027-03-10 08:00:40.267+00');
INSERT INTO public.shift_corrections VALUES
	('02a41f7b-5693-4da9-836e-8915eb36f061', 93, 'correct', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'Forgot to clock out', '2027-03-10 06:15:01.246+00', '2027-03-09 08:00:00+00', '2027-03-10 05:00:00+00', 0),
	('12e4e2de-8fdd-4f72-952e-488cbdebf4cf', 94, 'add', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'No phone', '2027-03-10 06:15:01.294+00', NULL, NULL, 0),
	('12e4e2de-8fdd-4f72-952e-488cbdebf4cf', 95, 'void', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'Wrong person', '2027-03-10 06:15:01.33+00', '2027-03-09 08:00:00+00', '2027-03-09 12:00:00+00', 0);
INSERT INTO public.shifts VALUES
	('699b0612-564d-45bd-8dd9-183457a1d611', '56539696-605f-4971-a359-3acfc350da18', 90, '44317662-48f8-4285-9c1c-b07c6e314428', '2027-03-08 08:00:00+00', '2027-03-08 16:00:00+00', 30, NULL, '{"end": "2027-03-10T06:15:00Z", "start": "2027-03-10T06:15:00Z", "breakMinutes": "2027-03-10T06:15:00Z"}', false, false, NULL, '2027-03-10 06:15:01.139+00'),
	('ba9fadb4-362a-4536-9b8c-557f123bde44', '56539696-605f-4971-a359-3acfc350da18', 91, '44317662-48f8-4285-9c1c-b07c6e314428', '2027-03-08 09:00:00+00', '2027-03-08 10:00:00+00', 0, NULL, '{"end": "2027-03-10T06:15:00Z", "start": "2027-03-10T06:15:00Z"}', true, false, NULL, '2027-03-10 06:15:01.184+00'),
	('02a41f7b-5693-4da9-836e-8915eb36f061', '56539696-605f-4971-a359-3acfc350da18', 93, '44317662-48f8-4285-9c1c-b07c6e314428', '2027-03-09 08:00:00+00', '2027-03-09 16:00:00+00', 0, NULL, '{"end": "2027-03-10T06:15:00Z", "start": "2027-03-10T06:15:00Z"}', false, true, NULL, '2027-03-10 06:15:01.246+00'),
	('12e4e2de-8fdd-4f72-952e-488cbdebf4cf', '56539696-605f-4971-a359-3acfc350da18', 95, 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', '2027-03-09 08:00:00+00', '2027-03-09 12:00:00+00', 0, NULL, '{}', false, true, '2027-03-10 06:15:01.33+00', '2027-03-10 06:15:01.33+00'),
	('0a42bb3f-3d6d-4f2f-b1f4-f16a54febc7f', '56539696-605f-4971-a359-3acfc350da18', 96, '44317662-48f8-4285-9c1c-b07c6e314428', '2027-03-10 06:00:00+00', NULL, 0, '2027-03-10 06:10:00+00', '{"start": "2027-03-10T06:15:00Z", "breakStartedAt": "2027-03-10T06:15:00Z"}', false, false, NULL, '2027-03-10 06:15:01.362+00'),
	('94b0e9cb-e839-4c93-8391-72caf59531fd', '56539696-605f-4971-a359-3acfc350da18', 115, 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', '2027-03-10 08:00:30.184+00', NULL, 0, NULL, '{"start": "2027-03-10T08:00:30.184000Z"}', false, false, NULL, '2027-03-10 08:00:40.066+00');
INSERT INTO public.submissions VALUES
	('01d9bdc8-2e86-4dbe-8c76-3b55944e72f3', 1, '2027-03-10 06:00:01.061+00', '2027-03-10 06:00:01.128+00', 68.0),
	('87b26a6a-4d90-4b7d-8b72-de435aa25254', 1, '2027-03-10 06:00:01.368+00', '2027-03-10 06:00:01.4+00', 0.0),
	('0794e2da-c9b3-4aa3-a5df-60990471a66c', 1, '2027-03-10 06:00:01.52+00', '2027-03-10 06:00:01.554+00', 0.0),
	('0794e2da-c9b3-4aa3-a5df-60990471a66c', 2, '2027-03-10 06:10:00+00', '2027-03-10 06:10:00.013+00', 50.0),
	('94566e9c-10f1-45fa-840b-370dd45c297b', 1, '2027-03-10 06:10:00.293+00', '2027-03-10 06:10:00.324+00', 100.0),
	('0f80a96f-a286-4f6b-9f52-cc8236170739', 1, '2027-03-10 06:10:00.379+00', '2027-03-10 06:10:00.413+00', 50.0),
	('37b65dba-99a5-4ce5-a173-ef4f5ddcd26c', 1, '2027-03-10 06:10:00.474+00', '2027-03-10 06:10:00.511+00', NULL),
	('a0b02941-f8ec-40af-9832-c6cd8bc4fb43', 1, '2027-03-10 06:10:00+00', '2027-03-10 06:10:00.542+00', NULL),
	('b37d083d-e8b0-45b6-8a3e-ea77ca217bd2', 1, '2027-03-10 06:10:00.609+00', '2027-03-10 06:10:00.649+00', NULL),
	('f4868ffc-0d5c-4707-8796-0348fd7f82a6', 1, '2027-03-10 06:10:00.704+00', '2027-03-10 06:10:00.737+00', 0.0),
	('f21b4a32-9cea-44d2-82fb-a182ce2b8d23', 1, '2027-03-10 06:15:00.107+00', '2027-03-10 06:15:00.148+00', 100.0),
	('e0f46695-82b0-4825-830d-a8b0a0ccd821', 1, '2027-03-10 06:15:00.214+00', '2027-03-10 06:15:00.26+00', NULL),
	('ea3e67c0-ebb8-4bf4-9049-ec3768c4dbf2', 1, '2027-03-10 06:15:00.297+00', '2027-03-10 06:15:00.332+00', NULL),
	('caaf4cf6-a1c5-485a-8407-7353af0ce5aa', 1, '2027-03-10 06:15:00.396+00', '2027-03-10 06:15:00.434+00', 0.0),
	('c0ae7cc6-7bf7-41c8-9702-8a6a2d766119', 1, '2027-03-10 06:15:00.553+00', '2027-03-10 06:15:00.588+00', 100.0),
	('538eef15-0626-48e6-8589-8da793d70ab7', 1, '2027-03-10 08:00:40.16+00', '2027-03-10 08:00:40.202+00', 50.0),
	('8524caa5-070f-4db4-97bd-55528e8dea6a', 1, '2027-03-10 08:01:00.001+00', '2027-03-10 08:01:00.001+00', 50.0);
INSERT INTO public.tasks VALUES
	('01d9bdc8-2e86-4dbe-8c76-3b55944e72f3', '56539696-605f-4971-a359-3acfc350da18', 29, 'b06c6505-341e-4107-8de4-d7719c250708', 1, 'audit', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '89dc38b7-4a93-44c8-a5a7-5f4100719e32', '2027-03-10', NULL, 'none', 'all', 'accepted', '2027-03-10 16:00:00+00', 'accepted', NULL, NULL, false, NULL, '2027-03-10 06:00:01.061+00', '2027-03-10 06:00:01.128+00', 68.0, 68.0, false, false, 1, 1, NULL, NULL, NULL, '[{"item_id": "f01d0acd-3d61-4ebc-bc6c-163e7105ce7e", "changed_at": {"notApplicable": "2027-03-10T06:00:01.061000Z"}, "not_applicable": true}, {"value": "4", "earned": "4", "item_id": "72be8449-9de3-4992-b178-06c8e80c6159", "answered": true, "changed_at": {"value": "2027-03-10T06:00:01.061000Z"}}, {"value": "-19.5", "earned": "5", "item_id": "b06d9b5d-2002-49ff-882f-f2cfcf7b01ef", "answered": true, "changed_at": {"value": "2027-03-10T06:00:01.061000Z"}}, {"value": "150.00", "earned": "5", "item_id": "d5f2d286-41e3-4b3b-812f-7db96e3f3776", "answered": true, "changed_at": {"value": "2027-03-10T06:00:01.061000Z"}}, {"grade": 3, "value": "All fine", "earned": "3", "item_id": "200e843f-16b4-4f3d-98a5-c65dc08a82e0", "answered": true, "changed_at": {"value": "2027-03-10T06:00:01.061000Z"}}, {"value": "0", "earned": "0", "failed": true, "comment": "Wrong board", "item_id": "79f8d634-f89d-4946-bff9-4590789a05b3", "answered": true, "changed_at": {"value": "2027-03-10T06:00:01.061000Z", "comment": "2027-03-10T06:00:01.061000Z"}}, {"item_id": "1d3fedbd-20ba-4134-bd45-80bdbd60e766", "answered": true, "photo_ids": ["3ee474b7-c8a3-4a23-a76a-2fee61c801a7"], "changed_at": {"photoIds": "2027-03-10T06:00:01.061000Z"}}, {"value": "2027-03-10T06:00:00.000Z", "item_id": "17b4795e-25fc-46b0-af7b-b1469427841c", "answered": true, "changed_at": {"value": "2027-03-10T06:00:01.061000Z"}}]', '{3ee474b7-c8a3-4a23-a76a-2fee61c801a7}', '2027-03-10 06:00:01.296+00'),
	('87b26a6a-4d90-4b7d-8b72-de435aa25254', '56539696-605f-4971-a359-3acfc350da18', 32, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'accbb23d-b573-4a32-884a-883c35196b66', '2027-03-10', NULL, 'none', 'all', 'returned', '2027-03-10 16:00:00+00', 'returned', NULL, NULL, false, NULL, '2027-03-10 06:00:01.368+00', '2027-03-10 06:00:01.4+00', 0.0, 0.0, false, true, 1, 0, NULL, NULL, NULL, '[{"value": "no", "earned": "0", "failed": true, "item_id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "answered": true, "changed_at": {"value": "2027-03-10T06:00:01.368000Z"}}]', '{}', '2027-03-10 06:00:01.46+00'),
	('0794e2da-c9b3-4aa3-a5df-60990471a66c', '56539696-605f-4971-a359-3acfc350da18', 36, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'ae951909-2d50-4a1e-aaee-615e5b3ed8bd', '2027-03-10', NULL, 'none', 'all', 'resubmitted', '2027-03-10 16:00:00+00', 'submitted', NULL, NULL, false, NULL, '2027-03-10 06:00:01.52+00', '2027-03-10 06:00:01.554+00', 50.0, 50.0, false, false, 0, 0, NULL, NULL, NULL, '[{"value": "yes", "earned": "5", "item_id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "answered": true, "changed_at": {"value": "2027-03-10T06:10:00Z"}}]', '{}', '2027-03-10 06:10:00.013+00'),
	('14c7863a-ccdc-453f-9568-b01158c3ff32', '56539696-605f-4971-a359-3acfc350da18', 38, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '46b7b67e-027e-4c0f-9409-b40e50c7427b', '2027-03-10', NULL, 'none', 'all', 'draft', '2027-03-10 16:00:00+00', 'draft', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[{"value": "1.234 ", "item_id": "0f8f5cf0-4f62-459f-ab60-26d4ee76faa3", "changed_at": {"value": "2027-03-10T06:10:00Z"}}]', '{}', '2027-03-10 06:10:00.079+00'),
	('33bb4ae8-0b6b-4ffe-89c6-d8b1040b335e', '56539696-605f-4971-a359-3acfc350da18', 39, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '63f49167-6397-4055-8115-9374a8eaf9bd', '2027-03-09', NULL, 'none', 'all', 'overdue', '2027-03-09 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:10:00.11+00'),
	('2e4d8c37-6f29-4f4a-bbb8-9119e4247248', '56539696-605f-4971-a359-3acfc350da18', 41, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'a97652c6-bc2c-42d2-9667-2e109afb85b1', '2027-03-10', NULL, 'none', 'all', 'cancelled', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, '2027-03-10 06:10:00.171+00', 'manager', 'Day off', '[]', '{}', '2027-03-10 06:10:00.171+00'),
	('8783b328-ac4e-4886-af42-c0cbaa06425f', '56539696-605f-4971-a359-3acfc350da18', 43, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'd7130dd8-935a-40cc-9741-a8b5db184e40', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '45a51619-a7bc-486f-8d99-f03811823381', '2027-03-10', NULL, 'none', 'all', 'deactivated', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, '2027-03-10 06:10:00.233+00', 'assignee_deactivated', NULL, '[]', '{}', '2027-03-10 06:10:00.233+00'),
	('94566e9c-10f1-45fa-840b-370dd45c297b', '56539696-605f-4971-a359-3acfc350da18', 45, 'abac71f6-9f58-4cfb-9616-ffdcb4ca5532', 1, 'test', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'c7514560-3063-4e3f-8674-d1774f038858', '2027-03-10', NULL, 'none', 'all', 'passed', '2027-03-10 16:00:00+00', 'submitted', '2027-03-10 06:10:00.293+00', NULL, false, NULL, '2027-03-10 06:10:00.293+00', '2027-03-10 06:10:00.324+00', 100.0, 100.0, true, false, 0, 0, NULL, NULL, NULL, '[{"value": "yes", "earned": "5", "item_id": "022371c2-44e6-445e-9ddb-63a2a6fdf5b2", "answered": true, "changed_at": {"value": "2027-03-10T06:10:00.293000Z"}}, {"value": "75", "earned": "5", "item_id": "eb759064-24f7-47cf-9caf-cb24983409f4", "answered": true, "changed_at": {"value": "2027-03-10T06:10:00.293000Z"}}]', '{}', '2027-03-10 06:10:00.324+00'),
	('0f80a96f-a286-4f6b-9f52-cc8236170739', '56539696-605f-4971-a359-3acfc350da18', 47, 'abac71f6-9f58-4cfb-9616-ffdcb4ca5532', 1, 'test', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'f5cd6741-a532-461b-9c06-57ed89e769ad', '2027-03-10', NULL, 'none', 'all', 'failed', '2027-03-10 16:00:00+00', 'submitted', '2027-03-10 06:10:00.379+00', NULL, false, NULL, '2027-03-10 06:10:00.379+00', '2027-03-10 06:10:00.413+00', 50.0, 50.0, false, false, 1, 0, NULL, NULL, NULL, '[{"value": "yes", "earned": "5", "item_id": "022371c2-44e6-445e-9ddb-63a2a6fdf5b2", "answered": true, "changed_at": {"value": "2027-03-10T06:10:00.379000Z"}}, {"value": "75.000 ", "earned": "0", "failed": true, "item_id": "eb759064-24f7-47cf-9caf-cb24983409f4", "changed_at": {"value": "2027-03-10T06:10:00.379000Z"}}]', '{}', '2027-03-10 06:10:00.413+00'),
	('37b65dba-99a5-4ce5-a173-ef4f5ddcd26c', '56539696-605f-4971-a359-3acfc350da18', 49, '936b17e8-f51c-4b48-ae62-513d732dcb8a', 1, 'survey', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'e6bf8a07-75e4-4508-8133-3358c110bad3', '2027-03-10', NULL, 'none', 'all', 'answered', '2027-03-10 16:00:00+00', 'submitted', NULL, NULL, true, NULL, '2027-03-10 06:10:00.474+00', '2027-03-10 06:10:00.511+00', NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[{"value": "5", "earned": "0", "item_id": "0d4db138-6ff9-42bd-a97f-6647f155fa85", "answered": true, "changed_at": {"value": "2027-03-10T06:10:00.474000Z"}}]', '{}', '2027-03-10 06:10:00.511+00'),
	('a0b02941-f8ec-40af-9832-c6cd8bc4fb43', '56539696-605f-4971-a359-3acfc350da18', 50, '936b17e8-f51c-4b48-ae62-513d732dcb8a', 1, 'survey', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '8c821a7a-b8bb-47ca-9540-7d480ff63b4b', '2027-03-10', NULL, 'none', 'all', 'answered', '2027-03-10 06:10:00+00', 'submitted', NULL, '37b65dba-99a5-4ce5-a173-ef4f5ddcd26c', false, 'Kim', '2027-03-10 06:10:00+00', '2027-03-10 06:10:00.542+00', NULL, NULL, NULL, false, 1, 0, NULL, NULL, NULL, '[{"value": "1", "earned": "0", "failed": true, "item_id": "0d4db138-6ff9-42bd-a97f-6647f155fa85", "answered": true, "changed_at": {"value": "2027-03-10T06:10:00Z"}}]', '{}', '2027-03-10 06:10:00.542+00'),
	('b37d083d-e8b0-45b6-8a3e-ea77ca217bd2', '56539696-605f-4971-a359-3acfc350da18', 52, '4badaa26-b70b-4bd9-82e0-293754076cba', 1, 'financial', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '9e92080a-157e-4f97-a6cb-2a78ff28ae5b', '2027-03-09', NULL, 'none', 'all', 'late', '2027-03-09 21:00:00+00', 'submitted', NULL, NULL, false, NULL, '2027-03-10 06:10:00.609+00', '2027-03-10 06:10:00.649+00', NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[{"value": "500.00", "earned": "0", "item_id": "9b11a304-8ef5-4058-8406-17cbad83a2df", "answered": true, "changed_at": {"value": "2027-03-10T06:10:00.609000Z"}}]', '{}', '2027-03-10 06:10:00.649+00'),
	('f4868ffc-0d5c-4707-8796-0348fd7f82a6', '56539696-605f-4971-a359-3acfc350da18', 54, '61a8d0f4-d4b4-411c-9d44-d4da15aa8367', 1, 'log', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '0a7694bb-e9a7-43f5-9ad4-9d120736345d', '2027-03-10', NULL, 'none', 'all', 'first version', '2027-03-10 16:00:00+00', 'submitted', NULL, NULL, false, NULL, '2027-03-10 06:10:00.704+00', '2027-03-10 06:10:00.737+00', 0.0, NULL, false, false, 1, 0, NULL, NULL, NULL, '[{"value": "14", "earned": "0", "failed": true, "item_id": "69645196-313e-4347-a195-0f468ae3ef92", "answered": true, "changed_at": {"value": "2027-03-10T06:10:00.704000Z"}}]', '{}', '2027-03-10 06:10:00.737+00'),
	('2d032f9a-71bc-4da5-bd8f-867fd06d3b80', '56539696-605f-4971-a359-3acfc350da18', 56, '663eeee2-b0bc-4def-909c-878b0575b80d', 1, 'inspection', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'bb0b29dc-2aa1-4bf6-bb94-76fa30671c05', '2027-03-10', NULL, 'none', 'all', 'archived template', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:10:00.795+00'),
	('743405bc-a861-4229-8608-31942c60918d', '56539696-605f-4971-a359-3acfc350da18', 58, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '0aec1f10-6f66-41c6-a9b6-a89b3f7e4192', '2027-03-10', NULL, 'none', 'any', 'any: untouched', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:10:00.849+00'),
	('740a585b-8715-407c-836f-c4c8006090aa', '56539696-605f-4971-a359-3acfc350da18', 58, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '0aec1f10-6f66-41c6-a9b6-a89b3f7e4192', '2027-03-10', NULL, 'none', 'any', 'any: untouched', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:10:00.849+00'),
	('2a1e8810-8a76-4b45-b650-e428eccadd3a', '56539696-605f-4971-a359-3acfc350da18', 59, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'ff9df0ab-39fa-427a-8314-861fc0f188f6', '2027-03-09', NULL, 'none', 'any', 'any: overdue', '2027-03-09 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:10:00.882+00'),
	('e35ab79d-868f-45e1-be07-b3a44107bad6', '56539696-605f-4971-a359-3acfc350da18', 59, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'ff9df0ab-39fa-427a-8314-861fc0f188f6', '2027-03-09', NULL, 'none', 'any', 'any: overdue', '2027-03-09 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:10:00.882+00'),
	('b348f2be-25bd-4244-8e43-fad05d461bc4', '56539696-605f-4971-a359-3acfc350da18', 60, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '9781b8ef-f837-43aa-8e6a-fbe25346c34b', '2027-03-10', NULL, 'none', 'any', 'any: one draft', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:10:00.915+00'),
	('362a8bd2-0d0e-4da8-908b-14b0dcc69b4c', '56539696-605f-4971-a359-3acfc350da18', 61, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '9781b8ef-f837-43aa-8e6a-fbe25346c34b', '2027-03-10', NULL, 'none', 'any', 'any: one draft', '2027-03-10 16:00:00+00', 'draft', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[{"value": "yes", "item_id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "changed_at": {"value": "2027-03-10T06:10:00Z"}}]', '{}', '2027-03-10 06:10:00.952+00'),
	('cbfd9c16-12cc-40c0-b6fe-11086430af12', '56539696-605f-4971-a359-3acfc350da18', 63, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '42b5ad74-dbaf-43f3-9805-bdd66c29e886', '2027-03-10', NULL, 'none', 'any', 'any: two drafts', '2027-03-10 16:00:00+00', 'draft', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[{"value": "no", "comment": "From Éli", "item_id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "changed_at": {"value": "2027-03-10T06:10:00Z", "comment": "2027-03-10T06:10:00Z"}}]', '{}', '2027-03-10 06:10:01.015+00'),
	('44d9e6f6-a9d3-4f5b-abe5-9f09b1191ff9', '56539696-605f-4971-a359-3acfc350da18', 64, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '42b5ad74-dbaf-43f3-9805-bdd66c29e886', '2027-03-10', NULL, 'none', 'any', 'any: two drafts', '2027-03-10 16:00:00+00', 'draft', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[{"value": "yes", "comment": "From Cal", "item_id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "changed_at": {"value": "2027-03-10T06:15:00Z", "comment": "2027-03-10T06:15:00Z"}}]', '{}', '2027-03-10 06:15:00.013+00'),
	('f21b4a32-9cea-44d2-82fb-a182ce2b8d23', '56539696-605f-4971-a359-3acfc350da18', 67, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '17f3eb32-fb34-4ead-8875-5587779c8267', '2027-03-10', NULL, 'none', 'any', 'any: submitted', '2027-03-10 16:00:00+00', 'submitted', NULL, NULL, false, NULL, '2027-03-10 06:15:00.107+00', '2027-03-10 06:15:00.148+00', 100.0, 100.0, true, false, 0, 0, NULL, NULL, NULL, '[{"value": "yes", "earned": "5", "item_id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "answered": true, "changed_at": {"value": "2027-03-10T06:15:00.107000Z"}}, {"value": "3", "earned": "5", "item_id": "0f8f5cf0-4f62-459f-ab60-26d4ee76faa3", "answered": true, "changed_at": {"value": "2027-03-10T06:15:00.107000Z"}}]', '{}', '2027-03-10 06:15:00.148+00'),
	('94ec2531-3fa2-43f6-bf9b-90dc1668dea1', '56539696-605f-4971-a359-3acfc350da18', 67, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '17f3eb32-fb34-4ead-8875-5587779c8267', '2027-03-10', NULL, 'none', 'any', 'any: submitted', '2027-03-10 16:00:00+00', 'draft', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, '2027-03-10 06:15:00.148+00', 'completed_by_other', NULL, '[{"comment": "Started", "item_id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "changed_at": {"comment": "2027-03-10T06:15:00Z"}}]', '{}', '2027-03-10 06:15:00.148+00'),
	('e0f46695-82b0-4825-830d-a8b0a0ccd821', '56539696-605f-4971-a359-3acfc350da18', 69, '4badaa26-b70b-4bd9-82e0-293754076cba', 1, 'financial', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '52d4e172-478d-4ff2-a3cd-1041178c7a90', '2027-03-10', NULL, 'none', 'any', 'any: submitted twice', '2027-03-10 16:00:00+00', 'submitted', NULL, NULL, false, NULL, '2027-03-10 06:15:00.214+00', '2027-03-10 06:15:00.26+00', NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[{"value": "500.00", "earned": "0", "item_id": "9b11a304-8ef5-4058-8406-17cbad83a2df", "answered": true, "changed_at": {"value": "2027-03-10T06:15:00.214000Z"}}]', '{}', '2027-03-10 06:15:00.26+00'),
	('ea3e67c0-ebb8-4bf4-9049-ec3768c4dbf2', '56539696-605f-4971-a359-3acfc350da18', 70, '4badaa26-b70b-4bd9-82e0-293754076cba', 1, 'financial', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '52d4e172-478d-4ff2-a3cd-1041178c7a90', '2027-03-10', NULL, 'none', 'any', 'any: submitted twice', '2027-03-10 16:00:00+00', 'submitted', NULL, NULL, false, NULL, '2027-03-10 06:15:00.297+00', '2027-03-10 06:15:00.332+00', NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[{"value": "500.00", "earned": "0", "item_id": "9b11a304-8ef5-4058-8406-17cbad83a2df", "answered": true, "changed_at": {"value": "2027-03-10T06:15:00.297000Z"}}]', '{}', '2027-03-10 06:15:00.332+00'),
	('4335d9e9-d3dc-451b-9cd6-cbc0a8e04f72', '56539696-605f-4971-a359-3acfc350da18', 72, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '8c5a0bb0-d1b2-492c-b201-7d522c9063e2', '2027-03-10', NULL, 'none', 'any', 'any: returned', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, '2027-03-10 06:15:00.434+00', 'completed_by_other', NULL, '[]', '{}', '2027-03-10 06:15:00.434+00'),
	('caaf4cf6-a1c5-485a-8407-7353af0ce5aa', '56539696-605f-4971-a359-3acfc350da18', 73, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '8c5a0bb0-d1b2-492c-b201-7d522c9063e2', '2027-03-10', NULL, 'none', 'any', 'any: returned', '2027-03-10 16:00:00+00', 'returned', NULL, NULL, false, NULL, '2027-03-10 06:15:00.396+00', '2027-03-10 06:15:00.434+00', 0.0, 0.0, false, true, 1, 0, NULL, NULL, NULL, '[{"value": "no", "earned": "0", "failed": true, "item_id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "answered": true, "changed_at": {"value": "2027-03-10T06:15:00.396000Z"}}]', '{}', '2027-03-10 06:15:00.499+00'),
	('329d3b79-354c-46f5-9e56-812c0bdf191a', '56539696-605f-4971-a359-3acfc350da18', 75, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '3fc1cb26-df33-44ed-8e58-d136ddb22d15', '2027-03-10', NULL, 'none', 'any', 'any: accepted', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, '2027-03-10 06:15:00.588+00', 'completed_by_other', NULL, '[]', '{}', '2027-03-10 06:15:00.588+00'),
	('c0ae7cc6-7bf7-41c8-9702-8a6a2d766119', '56539696-605f-4971-a359-3acfc350da18', 76, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '3fc1cb26-df33-44ed-8e58-d136ddb22d15', '2027-03-10', NULL, 'none', 'any', 'any: accepted', '2027-03-10 16:00:00+00', 'accepted', NULL, NULL, false, NULL, '2027-03-10 06:15:00.553+00', '2027-03-10 06:15:00.588+00', 100.0, 100.0, true, false, 0, 0, NULL, NULL, NULL, '[{"value": "yes", "earned": "5", "item_id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "answered": true, "changed_at": {"value": "2027-03-10T06:15:00.553000Z"}}, {"value": "3", "earned": "5", "item_id": "0f8f5cf0-4f62-459f-ab60-26d4ee76faa3", "answered": true, "changed_at": {"value": "2027-03-10T06:15:00.553000Z"}}]', '{}', '2027-03-10 06:15:00.645+00'),
	('3f5bb1ab-f395-4ddc-93b3-086a0b26d76a', '56539696-605f-4971-a359-3acfc350da18', 78, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '75a70b0d-3b5d-4df2-a2d1-74841734eb2a', '2027-03-10', NULL, 'none', 'any', 'any: cancelled', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, '2027-03-10 06:15:00.703+00', 'manager', 'Closed today', '[]', '{}', '2027-03-10 06:15:00.703+00'),
	('e920e090-2099-4625-91e1-17f5c46305bf', '56539696-605f-4971-a359-3acfc350da18', 78, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '75a70b0d-3b5d-4df2-a2d1-74841734eb2a', '2027-03-10', NULL, 'none', 'any', 'any: cancelled', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, '2027-03-10 06:15:00.703+00', 'manager', 'Closed today', '[]', '{}', '2027-03-10 06:15:00.703+00'),
	('a546e8a2-db55-42fa-a1d9-7221adae50f7', '56539696-605f-4971-a359-3acfc350da18', 80, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'a685006b-d852-4c61-ade2-83c1043afef6', '2027-03-10', NULL, 'none', 'any', 'any: one cancelled', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, '2027-03-10 06:15:00.755+00', 'manager', 'Day off', '[]', '{}', '2027-03-10 06:15:00.755+00'),
	('ed060d9c-d2de-4c73-90dc-74241c9204ce', '56539696-605f-4971-a359-3acfc350da18', 79, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'a685006b-d852-4c61-ade2-83c1043afef6', '2027-03-10', NULL, 'none', 'any', 'any: one cancelled', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:15:00.727+00'),
	('75386160-e948-407e-a072-796767970649', '56539696-605f-4971-a359-3acfc350da18', 81, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '72659156-e4bc-4c4f-b68b-35fbb77a7613', '2027-03-10', NULL, 'none', 'any', 'any: queued', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:15:00.782+00'),
	('193166e7-2938-45fb-9b2e-71aba3a2b716', '56539696-605f-4971-a359-3acfc350da18', 81, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '72659156-e4bc-4c4f-b68b-35fbb77a7613', '2027-03-10', NULL, 'none', 'any', 'any: queued', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:15:00.782+00'),
	('de2137c5-4767-439d-9e3d-192b011fc8df', '56539696-605f-4971-a359-3acfc350da18', 82, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '14d3727b-b853-4a3d-b753-c07b1c041984', '2027-03-10', '14d3727b-b853-4a3d-b753-c07b1c041984', 'daily', 'any', 'any: daily', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:15:00.816+00'),
	('dca5ade7-6a33-4922-aaed-b86ed674cded', '56539696-605f-4971-a359-3acfc350da18', 82, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '14d3727b-b853-4a3d-b753-c07b1c041984', '2027-03-10', '14d3727b-b853-4a3d-b753-c07b1c041984', 'daily', 'any', 'any: daily', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:15:00.816+00'),
	('1eb4c7c3-9033-452e-9096-13be7f0ccde2', '56539696-605f-4971-a359-3acfc350da18', 82, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '14d3727b-b853-4a3d-b753-c07b1c041984', '2027-03-10', '14d3727b-b853-4a3d-b753-c07b1c041984', 'daily', 'any', 'any: daily', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:15:00.816+00'),
	('1fa8ed7d-72a6-4031-802d-6662f25665d3', '56539696-605f-4971-a359-3acfc350da18', 83, 'abac71f6-9f58-4cfb-9616-ffdcb4ca5532', 1, 'test', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'f76b5fcb-6bd8-4202-abd2-3f2d58803ead', '2027-03-10', 'f76b5fcb-6bd8-4202-abd2-3f2d58803ead', 'weekly', 'any', 'any: weekly test', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:15:00.912+00'),
	('29569011-6c53-40a3-9a57-468e03d4ea68', '56539696-605f-4971-a359-3acfc350da18', 83, 'abac71f6-9f58-4cfb-9616-ffdcb4ca5532', 1, 'test', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'f76b5fcb-6bd8-4202-abd2-3f2d58803ead', '2027-03-10', 'f76b5fcb-6bd8-4202-abd2-3f2d58803ead', 'weekly', 'any', 'any: weekly test', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:15:00.912+00'),
	('28e416c1-a699-4634-8e49-a0ae463cd531', '56539696-605f-4971-a359-3acfc350da18', 84, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '0bf2d9b5-0d53-4c61-9d0b-b542f93e16e5', '2027-03-10', '0bf2d9b5-0d53-4c61-9d0b-b542f93e16e5', 'daily', 'all', 'weekdays', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:15:00.946+00'),
	('92dd9962-6873-4f6d-94cf-3ce8b54db7d5', '56539696-605f-4971-a359-3acfc350da18', 85, '4badaa26-b70b-4bd9-82e0-293754076cba', 1, 'financial', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '1f4e9a2a-0fad-43b6-a777-898d146ad605', '2027-03-31', '1f4e9a2a-0fad-43b6-a777-898d146ad605', 'monthly', 'all', 'monthly', '2027-03-31 15:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:15:00.978+00'),
	('8c891761-f161-4bc1-80e7-58e7e0a009df', '56539696-605f-4971-a359-3acfc350da18', 87, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '3af0e641-bc85-4e21-aa20-2abfc495a1e7', '2027-03-10', '3af0e641-bc85-4e21-aa20-2abfc495a1e7', 'weekly', 'all', 'paused', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, '2027-03-10 06:15:01.045+00', 'schedule_changed', NULL, '[]', '{}', '2027-03-10 06:15:01.045+00'),
	('43f96f59-63df-4959-b3ff-92d77c60f94d', '56539696-605f-4971-a359-3acfc350da18', 89, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', '44317662-48f8-4285-9c1c-b07c6e314428', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '25a2b4a5-02e7-4af6-b432-545f30422f5a', '2027-03-10', '25a2b4a5-02e7-4af6-b432-545f30422f5a', 'daily', 'all', 'ended', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, '2027-03-10 06:15:01.109+00', 'schedule_changed', NULL, '[]', '{}', '2027-03-10 06:15:01.109+00'),
	('15112432-5cc6-4b32-ac8b-7c532f575805', '56539696-605f-4971-a359-3acfc350da18', 106, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '67ddbe05-1bb3-4093-bb13-926c29f1f8a7', '2027-03-10', NULL, 'none', 'all', 'phone: draft', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:15:01.661+00'),
	('227dfe32-31f2-4e5d-aefc-450862f8c3dc', '56539696-605f-4971-a359-3acfc350da18', 111, 'abac71f6-9f58-4cfb-9616-ffdcb4ca5532', 1, 'test', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '5dfd94c0-46ed-428a-a8ac-3c49e230abbd', '2027-03-10', NULL, 'none', 'all', 'phone: running', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:15:01.817+00'),
	('3bccb21d-1cb6-42ea-a27a-db90885902e1', '56539696-605f-4971-a359-3acfc350da18', 113, '936b17e8-f51c-4b48-ae62-513d732dcb8a', 1, 'survey', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '7f21b079-e6b8-4a57-bf12-28d0811d4413', '2027-03-10', NULL, 'none', 'all', 'phone: survey', '2027-03-10 16:00:00+00', 'assigned', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[]', '{}', '2027-03-10 06:15:01.874+00'),
	('21849f99-fc80-47cf-97a3-c8140e12e77e', '56539696-605f-4971-a359-3acfc350da18', 114, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'ce0d1b64-8111-485e-90d4-2c4e4a0656a8', '2027-03-10', NULL, 'none', 'all', 'phone: submission', '2027-03-10 16:00:00+00', 'draft', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[{"value": "4", "item_id": "0f8f5cf0-4f62-459f-ab60-26d4ee76faa3", "changed_at": {"value": "2027-03-10T08:00:05.184000Z"}}]', '{}', '2027-03-10 08:00:40.003+00'),
	('4a5734d3-ee45-41a3-aca1-62d8cef9ca4b', '56539696-605f-4971-a359-3acfc350da18', 114, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'cbcebbe7-1ee9-4426-af9c-0b5221fe421f', '2027-03-10', NULL, 'none', 'all', 'phone: photo replaced', '2027-03-10 16:00:00+00', 'draft', NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[{"item_id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "photo_ids": ["b4ce6141-10e8-4756-b0fd-8e071daf6d5a"], "changed_at": {"photoIds": "2027-03-10T08:00:15.184000Z"}}]', '{b4ce6141-10e8-4756-b0fd-8e071daf6d5a}', '2027-03-10 08:00:40.003+00'),
	('6349c40a-abdf-461c-a6c1-d87158267674', '56539696-605f-4971-a359-3acfc350da18', 115, 'abac71f6-9f58-4cfb-9616-ffdcb4ca5532', 1, 'test', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'd090e833-492a-4c25-921f-83da2860b14d', '2027-03-10', NULL, 'none', 'all', 'phone: finished', '2027-03-10 16:00:00+00', 'draft', '2027-03-10 08:00:20.184+00', NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, false, 0, 0, NULL, NULL, NULL, '[{"value": "yes", "item_id": "022371c2-44e6-445e-9ddb-63a2a6fdf5b2", "changed_at": {"value": "2027-03-10T08:00:25.184000Z"}}]', '{}', '2027-03-10 08:00:40.066+00'),
	('538eef15-0626-48e6-8589-8da793d70ab7', '56539696-605f-4971-a359-3acfc350da18', 117, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '22a9d3bc-f7e7-4216-88cf-0ae4ab1ff237', '2027-03-10', NULL, 'none', 'all', 'phone: failed', '2027-03-10 16:00:00+00', 'accepted', NULL, NULL, false, NULL, '2027-03-10 08:00:40.16+00', '2027-03-10 08:00:40.202+00', 50.0, 50.0, false, false, 0, 0, NULL, NULL, NULL, '[{"value": "yes", "earned": "5", "item_id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "answered": true, "changed_at": {"value": "2027-03-10T08:00:40.160000Z"}}]', '{}', '2027-03-10 08:00:40.267+00'),
	('8524caa5-070f-4db4-97bd-55528e8dea6a', '56539696-605f-4971-a359-3acfc350da18', 121, '587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, 'checklist', 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', 'f9f623c4-2b04-458d-8eca-f9f335efc547', '7a56b8c0-a998-4ee7-8e24-70733b21e4a5', '2027-03-10', NULL, 'none', 'all', 'phone: unanswered', '2027-03-10 16:00:00+00', 'submitted', NULL, NULL, false, NULL, '2027-03-10 08:01:00.001+00', '2027-03-10 08:01:00.001+00', 50.0, 50.0, false, false, 0, 0, NULL, NULL, NULL, '[{"value": "yes", "earned": "5", "item_id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "answered": true, "changed_at": {"value": "2027-03-10T08:00:55.001000Z"}}]', '{}', '2027-03-10 08:01:00.001+00');
INSERT INTO public.tech_requests VALUES
	('7af2c69e-ad48-4df6-b519-887b331e1a6c', '56539696-605f-4971-a359-3acfc350da18', 99, '44317662-48f8-4285-9c1c-b07c6e314428', '44317662-48f8-4285-9c1c-b07c6e314428', '{fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7}', 'Board is cracked', '', '', 'high', 'in_progress', '{01611812-a831-41f6-ba49-f7e38aac4eb4}', '01d9bdc8-2e86-4dbe-8c76-3b55944e72f3', '79f8d634-f89d-4946-bff9-4590789a05b3', '2027-03-10 06:15:01.398+00', NULL, '{"title": "2027-03-10T06:15:01.398000Z", "itemId": "2027-03-10T06:15:01.398000Z", "status": "2027-03-10T06:15:01.500000Z", "taskId": "2027-03-10T06:15:01.398000Z", "photoIds": "2027-03-10T06:15:01.398000Z", "priority": "2027-03-10T06:15:01.398000Z", "assigneeId": "2027-03-10T06:15:01.500000Z"}', '2027-03-10 06:15:01.5+00'),
	('6d92afc0-1e8c-4783-a5d6-414718964cef', '56539696-605f-4971-a359-3acfc350da18', 101, '44317662-48f8-4285-9c1c-b07c6e314428', NULL, '{}', 'Lamp (done)', '', '', 'normal', 'done', '{}', NULL, NULL, '2027-03-10 06:15:01.524+00', '2027-03-10 06:15:01.544+00', '{"title": "2027-03-10T06:15:01.524000Z", "status": "2027-03-10T06:15:01.544000Z"}', '2027-03-10 06:15:01.544+00'),
	('892b346e-08ad-4ddf-b927-4a49bee64c7d', '56539696-605f-4971-a359-3acfc350da18', 103, '44317662-48f8-4285-9c1c-b07c6e314428', NULL, '{}', 'Lamp (rejected)', '', '', 'normal', 'rejected', '{}', NULL, NULL, '2027-03-10 06:15:01.564+00', '2027-03-10 06:15:01.586+00', '{"title": "2027-03-10T06:15:01.564000Z", "status": "2027-03-10T06:15:01.586000Z"}', '2027-03-10 06:15:01.586+00'),
	('35209562-68dc-4111-83e3-8d954b0a6b37', '56539696-605f-4971-a359-3acfc350da18', 104, 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', NULL, '{}', 'Tap drips', '', '', 'normal', 'new', '{}', NULL, NULL, '2027-03-10 06:15:01.608+00', NULL, '{"title": "2027-03-10T06:15:01.608000Z"}', '2027-03-10 06:15:01.608+00'),
	('ec9140e8-2c25-4aaf-90e4-7058c21d85d0', '56539696-605f-4971-a359-3acfc350da18', 118, 'fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', NULL, '{}', 'Door sticks', '', '', 'normal', 'in_progress', '{}', NULL, NULL, '2027-03-10 06:15:01.628+00', NULL, '{"title": "2027-03-10T06:15:01.628000Z", "status": "2027-03-10T08:00:40.301000Z"}', '2027-03-10 08:00:40.301+00');
INSERT INTO public.template_versions VALUES
	('587c95a5-b83a-4640-9962-6fb2a9e6d898', 1, '2027-03-10 06:00:00.81+00', 'Opening', 'checklist', NULL, NULL, true, '[{"id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "kind": "yesno", "text": "Floor is dry", "points": 5, "critical": true, "required": true}, {"id": "0f8f5cf0-4f62-459f-ab60-26d4ee76faa3", "max": "5", "min": "1", "kind": "number", "text": "Fridge", "unit": "°C", "order": 1, "points": 5}]'),
	('b06c6505-341e-4107-8de4-d7719c250708', 1, '2027-03-10 06:00:00.843+00', 'Audit', 'audit', NULL, NULL, true, '[{"id": "f01d0acd-3d61-4ebc-bc6c-163e7105ce7e", "kind": "yesno", "text": "Exits are clear", "points": 5, "section": "Safety", "required": true, "evidence_on_fail": "comment", "allow_not_applicable": true}, {"id": "72be8449-9de3-4992-b178-06c8e80c6159", "kind": "score5", "text": "Tidiness", "order": 1, "points": 5, "section": "Safety", "required": true}, {"id": "b06d9b5d-2002-49ff-882f-f2cfcf7b01ef", "max": "-18", "min": "-25", "kind": "number", "text": "Freezer", "order": 2, "points": 5, "required": true}, {"id": "d5f2d286-41e3-4b3b-812f-7db96e3f3776", "kind": "money", "text": "Float", "unit": "EUR", "order": 3, "points": 5, "required": true}, {"id": "200e843f-16b4-4f3d-98a5-c65dc08a82e0", "kind": "text", "text": "Notes", "order": 4, "points": 5, "required": true}, {"id": "79f8d634-f89d-4946-bff9-4590789a05b3", "kind": "choice", "text": "Board", "order": 5, "points": 5, "options": ["Red", "Blue"], "required": true, "correct_option": 1}, {"id": "1d3fedbd-20ba-4134-bd45-80bdbd60e766", "kind": "photo", "text": "Counter", "order": 6, "points": 5, "required": true}, {"id": "17b4795e-25fc-46b0-af7b-b1469427841c", "kind": "datetime", "text": "Checked at", "order": 7, "required": true}]'),
	('abac71f6-9f58-4cfb-9616-ffdcb4ca5532', 1, '2027-03-10 06:00:00.869+00', 'Hygiene test', 'test', NULL, 30, true, '[{"id": "022371c2-44e6-445e-9ddb-63a2a6fdf5b2", "kind": "yesno", "text": "Wash hands", "points": 5, "critical": true, "required": true, "allow_not_applicable": true}, {"id": "eb759064-24f7-47cf-9caf-cb24983409f4", "max": "75", "min": "75", "kind": "number", "text": "Core temperature", "order": 1, "points": 5, "required": true}]'),
	('936b17e8-f51c-4b48-ae62-513d732dcb8a', 1, '2027-03-10 06:00:00.89+00', 'Feedback', 'survey', NULL, NULL, true, '[{"id": "0d4db138-6ff9-42bd-a97f-6647f155fa85", "kind": "score5", "text": "Service", "required": true}, {"id": "44973f6a-10a2-4ff0-9c8c-8e2ca0f6397a", "kind": "text", "text": "Remarks", "order": 1}]'),
	('4badaa26-b70b-4bd9-82e0-293754076cba', 1, '2027-03-10 06:00:00.913+00', 'Cash-up', 'financial', NULL, NULL, true, '[{"id": "9b11a304-8ef5-4058-8406-17cbad83a2df", "kind": "money", "text": "Takings", "required": true}]'),
	('61a8d0f4-d4b4-411c-9d44-d4da15aa8367', 1, '2027-03-10 06:00:00.937+00', 'Fridge log', 'log', NULL, NULL, false, '[{"id": "69645196-313e-4347-a195-0f468ae3ef92", "max": "5", "min": "1", "kind": "number", "text": "Fridge", "points": 5, "required": true}]'),
	('663eeee2-b0bc-4def-909c-878b0575b80d', 1, '2027-03-10 06:00:00.962+00', 'Fire walk', 'inspection', NULL, NULL, true, '[{"id": "779eb6aa-92d6-488a-a306-75c18f53cdba", "kind": "yesno", "text": "Doors close", "points": 5, "required": true}]'),
	('61a8d0f4-d4b4-411c-9d44-d4da15aa8367', 2, '2027-03-10 06:10:00.772+00', 'Fridge log', 'log', NULL, NULL, false, '[{"id": "69645196-313e-4347-a195-0f468ae3ef92", "max": "5", "min": "1", "kind": "number", "text": "Fridge", "points": 5, "required": true}, {"id": "e44f5f3e-767e-4429-9e3e-e9380d95e55d", "kind": "number", "text": "Freezer", "order": 1, "points": 5, "required": true}]');
INSERT INTO public.templates VALUES
	('587c95a5-b83a-4640-9962-6fb2a9e6d898', '56539696-605f-4971-a359-3acfc350da18', 19, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'published', 1, '2027-03-10 06:00:00.81+00', 'Opening', 'checklist', NULL, NULL, true, '[{"id": "2f4202b6-f10d-444e-8411-02431ab18ec3", "kind": "yesno", "text": "Floor is dry", "points": 5, "critical": true, "required": true}, {"id": "0f8f5cf0-4f62-459f-ab60-26d4ee76faa3", "max": "5", "min": "1", "kind": "number", "text": "Fridge", "unit": "°C", "order": 1, "points": 5}]'),
	('b06c6505-341e-4107-8de4-d7719c250708', '56539696-605f-4971-a359-3acfc350da18', 20, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'published', 1, '2027-03-10 06:00:00.843+00', 'Audit', 'audit', NULL, NULL, true, '[{"id": "f01d0acd-3d61-4ebc-bc6c-163e7105ce7e", "kind": "yesno", "text": "Exits are clear", "points": 5, "section": "Safety", "required": true, "evidence_on_fail": "comment", "allow_not_applicable": true}, {"id": "72be8449-9de3-4992-b178-06c8e80c6159", "kind": "score5", "text": "Tidiness", "order": 1, "points": 5, "section": "Safety", "required": true}, {"id": "b06d9b5d-2002-49ff-882f-f2cfcf7b01ef", "max": "-18", "min": "-25", "kind": "number", "text": "Freezer", "order": 2, "points": 5, "required": true}, {"id": "d5f2d286-41e3-4b3b-812f-7db96e3f3776", "kind": "money", "text": "Float", "unit": "EUR", "order": 3, "points": 5, "required": true}, {"id": "200e843f-16b4-4f3d-98a5-c65dc08a82e0", "kind": "text", "text": "Notes", "order": 4, "points": 5, "required": true}, {"id": "79f8d634-f89d-4946-bff9-4590789a05b3", "kind": "choice", "text": "Board", "order": 5, "points": 5, "options": ["Red", "Blue"], "required": true, "correct_option": 1}, {"id": "1d3fedbd-20ba-4134-bd45-80bdbd60e766", "kind": "photo", "text": "Counter", "order": 6, "points": 5, "required": true}, {"id": "17b4795e-25fc-46b0-af7b-b1469427841c", "kind": "datetime", "text": "Checked at", "order": 7, "required": true}]'),
	('abac71f6-9f58-4cfb-9616-ffdcb4ca5532', '56539696-605f-4971-a359-3acfc350da18', 21, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'published', 1, '2027-03-10 06:00:00.869+00', 'Hygiene test', 'test', NULL, 30, true, '[{"id": "022371c2-44e6-445e-9ddb-63a2a6fdf5b2", "kind": "yesno", "text": "Wash hands", "points": 5, "critical": true, "required": true, "allow_not_applicable": true}, {"id": "eb759064-24f7-47cf-9caf-cb24983409f4", "max": "75", "min": "75", "kind": "number", "text": "Core temperature", "order": 1, "points": 5, "required": true}]'),
	('936b17e8-f51c-4b48-ae62-513d732dcb8a', '56539696-605f-4971-a359-3acfc350da18', 22, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'published', 1, '2027-03-10 06:00:00.89+00', 'Feedback', 'survey', NULL, NULL, true, '[{"id": "0d4db138-6ff9-42bd-a97f-6647f155fa85", "kind": "score5", "text": "Service", "required": true}, {"id": "44973f6a-10a2-4ff0-9c8c-8e2ca0f6397a", "kind": "text", "text": "Remarks", "order": 1}]'),
	('4badaa26-b70b-4bd9-82e0-293754076cba', '56539696-605f-4971-a359-3acfc350da18', 23, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'published', 1, '2027-03-10 06:00:00.913+00', 'Cash-up', 'financial', NULL, NULL, true, '[{"id": "9b11a304-8ef5-4058-8406-17cbad83a2df", "kind": "money", "text": "Takings", "required": true}]'),
	('c8462b96-2574-4394-a9b5-75fd8cbfa350', '56539696-605f-4971-a359-3acfc350da18', 26, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'draft', 0, '2027-03-10 06:00:00.984+00', 'Unfinished', 'checklist', NULL, NULL, true, '[]'),
	('61a8d0f4-d4b4-411c-9d44-d4da15aa8367', '56539696-605f-4971-a359-3acfc350da18', 55, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'published', 2, '2027-03-10 06:10:00.772+00', 'Fridge log', 'log', NULL, NULL, false, '[{"id": "69645196-313e-4347-a195-0f468ae3ef92", "max": "5", "min": "1", "kind": "number", "text": "Fridge", "points": 5, "required": true}, {"id": "e44f5f3e-767e-4429-9e3e-e9380d95e55d", "kind": "number", "text": "Freezer", "order": 1, "points": 5, "required": true}]'),
	('663eeee2-b0bc-4def-909c-878b0575b80d', '56539696-605f-4971-a359-3acfc350da18', 57, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'archived', 1, '2027-03-10 06:10:00.823+00', 'Fire walk', 'inspection', NULL, NULL, true, '[{"id": "779eb6aa-92d6-488a-a306-75c18f53cdba", "kind": "yesno", "text": "Doors close", "points": 5, "required": true}]');
INSERT INTO public.tombstones VALUES
	('56539696-605f-4971-a359-3acfc350da18', 6, '3005c438-89f4-49f9-8dcf-089234203da8');
INSERT INTO public.users VALUES
	('06f36cb7-2a43-4413-ad69-14c70d71cd52', '56539696-605f-4971-a359-3acfc350da18', 3, NULL, NULL, 'ada', 'Ada Admin', 'admin', NULL, true, '$2b$04$G.P8aik3W7JoytaWR7k9J.kXaR.gqWSI2saG8qFq8TFmYt2HDKtMm', false),
	('f9f623c4-2b04-458d-8eca-f9f335efc547', '56539696-605f-4971-a359-3acfc350da18', 10, '77ef6b8f-b715-4b1f-a11d-ddc5dcb88cbb', '06f36cb7-2a43-4413-ad69-14c70d71cd52', 'mara', 'Mara Manager', 'manager', 'mara@example.com', true, '$2b$04$Bz.qaBKh2iupz8XTckSKu.7Y7oqQ2Fh5BOSXlUrZffiQu/Ld.RIJu', false),
	('fea141a2-f0bb-4fe5-ab0d-84eb524c3fb7', '56539696-605f-4971-a359-3acfc350da18', 13, '77ef6b8f-b715-4b1f-a11d-ddc5dcb88cbb', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'eli', 'Éli Employee', 'employee', NULL, true, '$2b$04$stIne.MrWNwPU2m9UF3Lq.f1K4t6fRhP9qZaInAM6jRsQCgvwW/C2', false),
	('44317662-48f8-4285-9c1c-b07c6e314428', '56539696-605f-4971-a359-3acfc350da18', 16, '77ef6b8f-b715-4b1f-a11d-ddc5dcb88cbb', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'cal', 'Cal Coworker', 'employee', NULL, true, '$2b$04$y6MlqMzOdaDB5OzuhidAaeAr9kPQpTYV4mB01Zt2f2l2YfNdjefR.', false),
	('7e19eda9-c1aa-4503-b49b-0b10e5fb6c1b', '56539696-605f-4971-a359-3acfc350da18', 18, NULL, 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'nia', 'Nia New', 'employee', NULL, true, '$2b$04$y6w30rM18WuDa/pPt3pzk.sIgRENH93LqQ0Ml6g5CGIjym9tSOc/2', true),
	('d7130dd8-935a-40cc-9741-a8b5db184e40', '56539696-605f-4971-a359-3acfc350da18', 43, '77ef6b8f-b715-4b1f-a11d-ddc5dcb88cbb', 'f9f623c4-2b04-458d-8eca-f9f335efc547', 'ina', 'Ina Inactive', 'employee', NULL, false, '$2b$04$jFmXVYTC6eRwpxJec9gRJuDz/6Dt0QEQ5l9MMhnQiPWg16WHNdxrO', true);
ALTER TABLE ONLY public.alembic_version
    ADD CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num);
ALTER TABLE ONLY public.applied_writes
    ADD CONSTRAINT pk_applied_writes PRIMARY KEY (user_id, write_id);
ALTER TABLE ONLY public.departments
    ADD CONSTRAINT pk_departments PRIMARY KEY (id);
ALTER TABLE ONLY public.digest_runs
    ADD CONSTRAINT pk_digest_runs PRIMARY KEY (user_id);
ALTER TABLE ONLY public.login_sessions
    ADD CONSTRAINT pk_login_sessions PRIMARY KEY (id);
ALTER TABLE ONLY public.organisations
    ADD CONSTRAINT pk_organisations PRIMARY KEY (id);
ALTER TABLE ONLY public.password_attempt_counters
    ADD CONSTRAINT pk_password_attempt_counters PRIMARY KEY (login_hash, client_address);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT pk_photos PRIMARY KEY (id);
ALTER TABLE ONLY public.recurrence_rules
    ADD CONSTRAINT pk_recurrence_rules PRIMARY KEY (id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT pk_reviews PRIMARY KEY (id);
ALTER TABLE ONLY public.shift_corrections
    ADD CONSTRAINT pk_shift_corrections PRIMARY KEY (shift_id, revision);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT pk_shifts PRIMARY KEY (id);
ALTER TABLE ONLY public.submissions
    ADD CONSTRAINT pk_submissions PRIMARY KEY (task_id, submission_number);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT pk_tasks PRIMARY KEY (id);
ALTER TABLE ONLY public.tech_requests
    ADD CONSTRAINT pk_tech_requests PRIMARY KEY (id);
ALTER TABLE ONLY public.template_versions
    ADD CONSTRAINT pk_template_versions PRIMARY KEY (template_id, version);
ALTER TABLE ONLY public.templates
    ADD CONSTRAINT pk_templates PRIMARY KEY (id);
ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT pk_tombstones PRIMARY KEY (org_id, revision, record_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT pk_users PRIMARY KEY (id);
ALTER TABLE ONLY public.login_sessions
    ADD CONSTRAINT uq_login_sessions_previous_refresh_token_hash UNIQUE (previous_refresh_token_hash);
ALTER TABLE ONLY public.login_sessions
    ADD CONSTRAINT uq_login_sessions_refresh_token_hash UNIQUE (refresh_token_hash);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT uq_reviews_task_id_submission_number UNIQUE (task_id, submission_number);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT uq_tasks_assignment_id_occurrence_date_assignee_id UNIQUE (assignment_id, occurrence_date, assignee_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT uq_users_login UNIQUE (login);
CREATE INDEX ix_login_sessions_user_id ON public.login_sessions USING btree (user_id);
CREATE INDEX ix_password_attempt_counters_expires_at ON public.password_attempt_counters USING btree (expires_at);
CREATE INDEX ix_photos_task_id ON public.photos USING btree (task_id);
CREATE INDEX ix_recurrence_rules_next_run_at ON public.recurrence_rules USING btree (next_run_at);
CREATE INDEX ix_recurrence_rules_org_id ON public.recurrence_rules USING btree (org_id);
CREATE INDEX ix_shifts_org_id_revision ON public.shifts USING btree (org_id, revision);
CREATE INDEX ix_shifts_org_id_start ON public.shifts USING btree (org_id, start);
CREATE INDEX ix_shifts_user_id_revision ON public.shifts USING btree (user_id, revision);
CREATE INDEX ix_shifts_user_id_start ON public.shifts USING btree (user_id, start);
CREATE INDEX ix_tasks_assignee_id_revision ON public.tasks USING btree (assignee_id, revision);
CREATE INDEX ix_tasks_efficiency ON public.tasks USING btree (assignee_id, due_at) INCLUDE (type, status, submitted_at, quality_pct) WHERE ((cancelled_at IS NULL) AND (parent_task_id IS NULL));
CREATE INDEX ix_tasks_org_id_due_at_id ON public.tasks USING btree (org_id, due_at, id);
CREATE INDEX ix_tasks_org_id_revision ON public.tasks USING btree (org_id, revision);
CREATE INDEX ix_tasks_template_id_due_at ON public.tasks USING btree (template_id, due_at);
CREATE INDEX ix_tasks_unfinished ON public.tasks USING btree (org_id, status, due_at) WHERE (((status)::text <> 'accepted'::text) AND (cancelled_at IS NULL) AND (parent_task_id IS NULL));
CREATE INDEX ix_tech_requests_org_id_created_at ON public.tech_requests USING btree (org_id, created_at);
CREATE INDEX ix_tech_requests_org_id_revision ON public.tech_requests USING btree (org_id, revision);
CREATE INDEX ix_tech_requests_task_id ON public.tech_requests USING btree (task_id);
CREATE INDEX ix_templates_org_id_revision ON public.templates USING btree (org_id, revision);
CREATE INDEX ix_users_department_id ON public.users USING btree (department_id);
CREATE INDEX ix_users_manager_id ON public.users USING btree (manager_id);
CREATE INDEX ix_users_org_id_revision ON public.users USING btree (org_id, revision);
CREATE UNIQUE INDEX uq_departments_name ON public.departments USING btree (org_id, lower(name));
CREATE UNIQUE INDEX uq_shifts_open ON public.shifts USING btree (user_id) WHERE (("end" IS NULL) AND (NOT overlapping) AND (voided_at IS NULL));
ALTER TABLE ONLY public.applied_writes
    ADD CONSTRAINT fk_applied_writes_user_id FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.departments
    ADD CONSTRAINT fk_departments_org_id FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.digest_runs
    ADD CONSTRAINT fk_digest_runs_user_id FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.login_sessions
    ADD CONSTRAINT fk_login_sessions_user_id FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT fk_photos_request_id FOREIGN KEY (request_id) REFERENCES public.tech_requests(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT fk_photos_task_id FOREIGN KEY (task_id) REFERENCES public.tasks(id);
ALTER TABLE ONLY public.recurrence_rules
    ADD CONSTRAINT fk_recurrence_rules_department_id FOREIGN KEY (department_id) REFERENCES public.departments(id);
ALTER TABLE ONLY public.recurrence_rules
    ADD CONSTRAINT fk_recurrence_rules_org_id FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.recurrence_rules
    ADD CONSTRAINT fk_recurrence_rules_owner_id FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.recurrence_rules
    ADD CONSTRAINT fk_recurrence_rules_template_id FOREIGN KEY (template_id) REFERENCES public.templates(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT fk_reviews_reviewer_id FOREIGN KEY (reviewer_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT fk_reviews_task_id FOREIGN KEY (task_id) REFERENCES public.tasks(id);
ALTER TABLE ONLY public.shift_corrections
    ADD CONSTRAINT fk_shift_corrections_corrector_id FOREIGN KEY (corrector_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.shift_corrections
    ADD CONSTRAINT fk_shift_corrections_shift_id FOREIGN KEY (shift_id) REFERENCES public.shifts(id);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT fk_shifts_org_id FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT fk_shifts_user_id FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.submissions
    ADD CONSTRAINT fk_submissions_task_id FOREIGN KEY (task_id) REFERENCES public.tasks(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT fk_tasks_assigned_by_id FOREIGN KEY (assigned_by_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT fk_tasks_assignee_id FOREIGN KEY (assignee_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT fk_tasks_org_id FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT fk_tasks_parent_task_id FOREIGN KEY (parent_task_id) REFERENCES public.tasks(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT fk_tasks_recurrence_rule_id FOREIGN KEY (recurrence_rule_id) REFERENCES public.recurrence_rules(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT fk_tasks_template_id_template_version FOREIGN KEY (template_id, template_version) REFERENCES public.template_versions(template_id, version);
ALTER TABLE ONLY public.tech_requests
    ADD CONSTRAINT fk_tech_requests_assignee_id FOREIGN KEY (assignee_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.tech_requests
    ADD CONSTRAINT fk_tech_requests_author_id FOREIGN KEY (author_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.tech_requests
    ADD CONSTRAINT fk_tech_requests_org_id FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.tech_requests
    ADD CONSTRAINT fk_tech_requests_task_id FOREIGN KEY (task_id) REFERENCES public.tasks(id);
ALTER TABLE ONLY public.template_versions
    ADD CONSTRAINT fk_template_versions_template_id FOREIGN KEY (template_id) REFERENCES public.templates(id);
ALTER TABLE ONLY public.templates
    ADD CONSTRAINT fk_templates_author_id FOREIGN KEY (author_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.templates
    ADD CONSTRAINT fk_templates_org_id FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT fk_tombstones_org_id FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT fk_users_department_id FOREIGN KEY (department_id) REFERENCES public.departments(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT fk_users_manager_id FOREIGN KEY (manager_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT fk_users_org_id FOREIGN KEY (org_id) REFERENCES public.organisations(id);
