/* List pages: search, actions, the table and filters. */
#changelist {
  background: none;
}
#changelist .changelist-form-container,
#changelist-filter,
#change-history {
  overflow: hidden;
  border-radius: var(--card-radius);
  background: var(--body-bg);
  box-shadow: var(--card-shadow);
}
.list-search {
  display: flex;
  gap: 8px;
  padding: 16px;
}
.list-search input {
  flex: 1;
  min-width: 0;
}
.list-search .button,
#changelist .actions .button {
  box-shadow: none;
  height: 40px;
  padding: 0 16px;
  border: 0;
  border-radius: var(--control-radius);
  color: var(--link-fg);
  background: var(--selected-bg);
}
#changelist .actions {
  padding: 0 16px 16px;
}
#changelist .actions select {
  height: 40px;
  padding: 0 8px;
  border-radius: var(--control-radius);
}
#changelist .actions label,
#changelist .actions select,
#changelist .actions .button {
  vertical-align: middle;
}

thead th {
  font-size: 0.75rem;
  text-transform: none;
}
#result_list tbody td,
#result_list tbody th {
  padding: 12px 10px;
  white-space: normal;
  vertical-align: middle;
}
#result_list tbody tr:not(.selected) {
  background: var(--body-bg);
}
#changelist .paginator,
#change-history .paginator {
  padding: 14px 16px;
  border: 0;
}
#result_list tbody th a {
  white-space: nowrap;
}
.thumbnail {
  width: 64px;
  height: 48px;
  border-radius: 8px;
  background: var(--selected-bg);
  object-fit: contain;
}

#changelist-filter {
  flex-basis: 176px;
  margin-left: 20px;
}
#changelist-filter h2 {
  padding: 16px 15px 4px;
  color: var(--body-fg);
  background: none;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}
#changelist-filter li {
  padding-block: 4px;
}
#changelist-filter li.selected {
  border-left-color: var(--primary);
  font-weight: 600;
}

#content .empty-state {
  margin: 0;
  padding: 56px 24px;
  border-radius: var(--card-radius);
  color: var(--body-quiet-color);
  background: var(--body-bg);
  font-size: 0.9375rem;
  text-align: center;
}

@media (max-width: 767px) {
  #changelist-filter {
    flex-basis: auto;
    margin: 16px 0 0;
  }
}
